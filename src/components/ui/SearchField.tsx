import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: Props): ReactElement {
  return (
    <TextField
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search">
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            color="secondaryText"
            icon={X}
            label="Clear search"
            onPress={() => onChangeQuery('')}
          />
        </View>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12 },
});

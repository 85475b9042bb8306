import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      <TextButton
        variant="link"
        label="Terms of use"
        onPress={() => navigation.navigate('Terms')}
      />
      <TextButton variant="link" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
});

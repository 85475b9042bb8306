import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { GuardedPressable } from '@/components/ui/GuardedPressable';
import { SearchField } from '@/components/ui/SearchField';
import { searchLanguages } from '@/deck/languageMatching';
import { LANGUAGES, type LanguageCode } from '@/deck/languages';
import { colors, radii, SCREEN_MARGIN, tones } from '@/theme';

interface Props {
  selectedLanguage: LanguageCode;
  onSelect: (language: LanguageCode) => void;
}

export function LanguageList({ selectedLanguage, onSelect }: Props): ReactElement {
  const [query, setQuery] = useState('');
  // Fixed at mount, so that the list does not reorder while the sheet closes.
  const [firstLanguage] = useState(selectedLanguage);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + SCREEN_MARGIN;
  const languages = searchLanguages(query).sort(
    (left, right) => Number(right === firstLanguage) - Number(left === firstLanguage)
  );

  return (
    <>
      <SearchField placeholder="Search languages" query={query} onChangeQuery={setQuery} />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}>
        {languages.map((language) => {
          const { englishName, nativeName } = LANGUAGES[language];
          const isSelected = language === selectedLanguage;
          return (
            <GuardedPressable
              key={language}
              role="radio"
              aria-label={englishName}
              aria-checked={isSelected}
              onPress={() => onSelect(language)}
              style={({ pressed }) => [
                styles.row,
                isSelected && styles.selectedRow,
                pressed && styles.pressedRow,
              ]}>
              <View style={styles.names}>
                <AppText variant={isSelected ? 'strongBody' : 'body'}>{englishName}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {nativeName}
                </AppText>
              </View>
              {isSelected && <Check size={20} color={colors.icon} />}
            </GuardedPressable>
          );
        })}
        {languages.length === 0 && (
          <AppText color="secondaryText" align="center" style={styles.emptyMessage}>
            {`No language matches “${query.trim()}”. Try its English or its own name.`}
          </AppText>
        )}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.iconTile,
  },
  selectedRow: { backgroundColor: tones.info.fill },
  pressedRow: { backgroundColor: colors.pressedOverlay },
  names: { flex: 1 },
  emptyMessage: { padding: 32 },
});

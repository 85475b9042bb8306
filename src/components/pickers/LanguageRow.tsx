import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { memo, useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { LANGUAGES, type LanguageCode } from '@/deck/languages';
import { playSelectionHaptic } from '@/services/haptics';

import { LanguageList } from './LanguageList';

interface Props {
  label: string;
  language: LanguageCode;
  onSelect: (language: LanguageCode) => void;
}

/** A row that shows `language` and opens the searchable language list. */
export const LanguageRow = memo(function LanguageRow({
  label,
  language,
  onSelect,
}: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(selectedLanguage: LanguageCode): void {
    playSelectionHaptic();
    setIsSheetVisible(false);
    onSelect(selectedLanguage);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        label={label}
        value={LANGUAGES[language].englishName}
        trailingIcon={ChevronRight}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}>
        <LanguageList selectedLanguage={language} onSelect={selectLanguage} />
      </Sheet>
    </>
  );
});

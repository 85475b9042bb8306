import type { ReactElement } from 'react';

import { countCodePoints } from '@/deck/text';
import { MAX_COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

interface Props {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: Props): ReactElement {
  const length = countCodePoints(text);
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      aria-label={`${length} of ${maxLength} characters`}>
      {`${length}/${maxLength}`}
    </AppText>
  );
}

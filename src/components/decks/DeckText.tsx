import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { LanguageCode } from '@/deck/languages';
import { detectDirection, forceDirection } from '@/scene/text/direction';

interface Props extends Omit<ComponentProps<typeof AppText>, 'align' | 'children' | 'style'> {
  text: string;
  language: LanguageCode;
}

/** One paragraph of a deck's own text in the app's font, in that text's writing direction. */
export function DeckText({ text, language, ...textProps }: Props): ReactElement {
  const direction = detectDirection(text, language);
  return (
    <AppText
      align={direction === 'rtl' ? 'right' : 'left'}
      style={{ writingDirection: direction }}
      {...textProps}>
      {forceDirection(text, direction)}
    </AppText>
  );
}

import { z } from 'zod';

import { TEXT_LIMITS } from '@/deck/limits';
import { hasVisibleCharacter, normalizeLine, truncateText } from '@/deck/text';

export const deckTitleSchema = z
  .string()
  .overwrite((text) => truncateText(normalizeLine(text), TEXT_LIMITS.deckTitle).trimEnd())
  .refine(hasVisibleCharacter, 'Enter a title.');

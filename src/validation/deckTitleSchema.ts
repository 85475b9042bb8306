import { z } from 'zod';

import { TEXT_LIMITS } from '@/deck/limits';
import { normalizeLine, truncateText } from '@/deck/text';

/** Excludes spaces and format characters, such as the zero-width space and direction marks. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export const deckTitleSchema = z
  .string()
  .overwrite((text) => truncateText(normalizeLine(text), TEXT_LIMITS.deckTitle).trimEnd())
  .regex(VISIBLE_CHARACTER_PATTERN, 'Enter a title.');

import { z } from 'zod';

import { MIN_TOPIC_LENGTH, TEXT_LIMITS } from '@/deck/limits';
import { countCodePoints, hasVisibleCharacter, normalizeLine } from '@/deck/text';

export const topicSchema = z
  .string()
  .overwrite(normalizeLine)
  .refine(
    (topic) => hasVisibleCharacter(topic) && countCodePoints(topic) >= MIN_TOPIC_LENGTH,
    `Your topic needs at least ${MIN_TOPIC_LENGTH} characters.`
  )
  .refine(
    (topic) => countCodePoints(topic) <= TEXT_LIMITS.topic,
    `Shorten your topic to ${TEXT_LIMITS.topic} characters.`
  );

function normalizeHex(text: string): string {
  // NFKC converts the full-width characters of East Asian keyboards to ASCII.
  const digits = text.normalize('NFKC').replace(/[\s#]/g, '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const accentHexSchema = z
  .string()
  .overwrite(normalizeHex)
  .regex(/^#[0-9A-F]{6}$/, 'Enter a hex colour, such as #FF6600.');

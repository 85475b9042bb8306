import { z } from 'zod';

import { MAX_POINT_COUNT, TEXT_LIMITS } from '@/deck/limits';
import { countCodePoints } from '@/deck/text';
import { SLIDE_LAYOUTS, type SlideContent } from '@/deck/types';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} code points`
    );
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return createTextSchema(maxLength).nullable().default(null);
}

export const slideContentSchema = z.object({
  layout: z.enum(SLIDE_LAYOUTS),
  heading: createTextSchema(TEXT_LIMITS.heading),
  subheading: createOptionalTextSchema(TEXT_LIMITS.subheading),
  points: z.array(createTextSchema(TEXT_LIMITS.point)).max(MAX_POINT_COUNT).default([]),
  statValue: createOptionalTextSchema(TEXT_LIMITS.statValue),
  statLabel: createOptionalTextSchema(TEXT_LIMITS.statLabel),
  quoteText: createOptionalTextSchema(TEXT_LIMITS.quoteText),
  quoteAuthor: createOptionalTextSchema(TEXT_LIMITS.quoteAuthor),
  photoKeyword: createOptionalTextSchema(TEXT_LIMITS.photoKeyword),
  speakerNotes: createOptionalTextSchema(TEXT_LIMITS.speakerNotes),
}) satisfies z.ZodType<SlideContent>;

import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';

import { SLIDE_LAYOUTS, type SlideContent } from '@/deck/types';
import { slideContentSchema } from '@/validation/slideSchemas';

import { convertErrorResponse, GenerationError } from './generationError';
import type { components } from './schema';

type Schemas = components['schemas'];

export interface GenerationProgress {
  /** Empty until the outline has arrived. */
  sections: Schemas['OutlineSection'][];
  /** The slides received so far, by position. A slide that has not arrived is null. */
  slides: (SlideContent | null)[];
}

const positionSchema = z.int().nonnegative();

const outlineEventSchema = z.object({
  sections: z.array(
    z.object({
      title: z.string(),
      slides: z.array(
        z.object({ position: positionSchema, layout: z.enum(SLIDE_LAYOUTS), heading: z.string() })
      ),
    })
  ),
}) satisfies z.ZodType<Schemas['OutlineEvent']>;

const slideEventSchema = slideContentSchema.extend({
  position: positionSchema,
}) satisfies z.ZodType<Schemas['SlideEvent']>;

function parseEventData<Data>(message: EventSourceMessage, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(JSON.parse(message.data));
  } catch (error) {
    throw new GenerationError('invalidResponse', `Invalid ${message.event} event: ${error}`);
  }
}

async function* readMessages(body: ReadableStream<Uint8Array>): AsyncGenerator<EventSourceMessage> {
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (message) => messages.push(message) });
  const decoder = new TextDecoder();
  const reader = body.getReader();

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    yield* messages.splice(0);
  }
}

/** Reads the event stream up to its terminal event, and returns the slides in position order. */
export async function readGenerationStream(
  body: ReadableStream<Uint8Array>,
  expectedSlideCount: number,
  onProgress: (progress: GenerationProgress) => void
): Promise<SlideContent[]> {
  let sections: GenerationProgress['sections'] = [];
  const slides = new Array<SlideContent | null>(expectedSlideCount).fill(null);

  for await (const message of readMessages(body)) {
    if (message.event === 'error') throw convertErrorResponse(parseEventData(message, z.unknown()));

    if (message.event === 'complete') {
      if (slides.every((slide) => slide !== null)) return slides;
      throw new GenerationError('invalidResponse', `No slide at position ${slides.indexOf(null)}`);
    }

    if (message.event === 'outline') {
      sections = parseEventData(message, outlineEventSchema).sections;
    } else if (message.event === 'slide') {
      const { position, ...content } = parseEventData(message, slideEventSchema);
      if (position >= expectedSlideCount) {
        throw new GenerationError(
          'invalidResponse',
          `Slide position ${position} is out of range for ${expectedSlideCount} slides`
        );
      }
      slides[position] = content;
    }
    onProgress({ sections, slides: [...slides] });
  }

  throw new GenerationError('network', 'The event stream ended without a terminal event');
}

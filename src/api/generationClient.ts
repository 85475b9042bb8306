import createClient, { type Client } from 'openapi-fetch';

import { SLIDE_COUNTS } from '@/deck/limits';
import type { SlideContent } from '@/deck/types';

import { convertErrorResponse, GenerationError } from './generationError';
import { readGenerationStream, type GenerationProgress } from './generationStream';
import type { components, paths } from './schema';

const GENERATION_TIMEOUT_MS = 60_000;

export interface GenerationRequest {
  body: components['schemas']['GenerateRequest'];
  localDate: string;
  purchaseProof: string | null;
  signal: AbortSignal;
  onProgress: (progress: GenerationProgress) => void;
}

export interface GenerationClient {
  /** Repeats the request once after an invalid response. Rejects with a `GenerationError`. */
  generateSlides(request: GenerationRequest): Promise<SlideContent[]>;
}

async function streamSlides(
  api: Client<paths>,
  request: GenerationRequest
): Promise<SlideContent[]> {
  const { data, error, response } = await api.POST('/generate', {
    body: request.body,
    params: {
      header: {
        'X-Local-Date': request.localDate,
        Authorization: request.purchaseProof ?? undefined,
      },
    },
    headers: { Accept: 'text/event-stream' },
    parseAs: 'stream',
    signal: request.signal,
  });
  // Status 500 also has code `unavailable`, but reports an unexpected error and not an outage.
  if (response.status === 500) {
    throw new GenerationError('server', 'The server returned status 500');
  }
  if (!response.ok) throw convertErrorResponse(error);

  const contentType = response.headers.get('Content-Type');
  if (!data || !contentType?.startsWith('text/event-stream')) {
    throw new GenerationError('invalidResponse', `Unexpected Content-Type ${contentType}`);
  }
  return readGenerationStream(data, SLIDE_COUNTS[request.body.length], request.onProgress);
}

function createAbortError(): GenerationError {
  return new GenerationError('network', 'The request was aborted');
}

async function runAttempt(
  api: Client<paths>,
  request: GenerationRequest,
  timeoutMs: number
): Promise<SlideContent[]> {
  // A signal that is already aborted dispatches no `abort` event.
  if (request.signal.aborted) throw createAbortError();

  const attemptController = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  // On iOS a pending read can ignore the abort signal, so the stream is raced against this promise.
  const interruption = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new GenerationError('timeout', `No complete response in ${timeoutMs} ms`)),
      timeoutMs
    );
    request.signal.addEventListener('abort', () => reject(createAbortError()));
  });

  try {
    const stream = streamSlides(api, { ...request, signal: attemptController.signal });
    return await Promise.race([stream, interruption]);
  } catch (error) {
    throw error instanceof GenerationError ? error : new GenerationError('network', String(error));
  } finally {
    clearTimeout(timeoutId);
    attemptController.abort();
  }
}

export function createGenerationClient(
  baseUrl: string,
  fetch: (request: Request) => Promise<Response>
): GenerationClient {
  const api = createClient<paths>({ baseUrl, fetch });

  return {
    async generateSlides(request) {
      const deadline = Date.now() + GENERATION_TIMEOUT_MS;
      try {
        return await runAttempt(api, request, GENERATION_TIMEOUT_MS);
      } catch (error) {
        const isInvalid = error instanceof GenerationError && error.type === 'invalidResponse';
        if (!isInvalid) throw error;
        return runAttempt(api, request, deadline - Date.now());
      }
    },
  };
}

import { z } from 'zod';

import type { components } from './schema';

type ErrorCode = components['schemas']['ErrorCode'];

export type GenerationErrorType =
  | 'network'
  | 'timeout'
  | 'server'
  | 'invalidResponse'
  | 'dailyLimit'
  | 'rateLimited'
  | 'proRequired'
  | 'topicRefused'
  | 'unavailable';

export class GenerationError extends Error {
  constructor(
    readonly type: GenerationErrorType,
    message: string
  ) {
    super(message);
    this.name = 'GenerationError';
  }
}

const ERROR_TYPES_BY_CODE: Record<ErrorCode, GenerationErrorType> = {
  invalid_request: 'server',
  pro_required: 'proRequired',
  topic_refused: 'topicRefused',
  daily_limit_reached: 'dailyLimit',
  rate_limited: 'rateLimited',
  model_error: 'server',
  unavailable: 'unavailable',
  timeout: 'timeout',
};

const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_TYPES_BY_CODE) as ErrorCode[]),
});

/** A body without a known `code`, such as a proxy's HTML page, becomes a `server` error. */
export function convertErrorResponse(body: unknown): GenerationError {
  const code = errorResponseSchema.safeParse(body).data?.code;
  return new GenerationError(
    code ? ERROR_TYPES_BY_CODE[code] : 'server',
    `The server returned error code ${code ?? '(unknown)'}`
  );
}

import { fetch } from 'expo/fetch';
import type { StoreApi } from 'zustand';

/** The `X-Dev-Fault` values of the dev server, with their DevPanel labels. */
export const GENERATION_FAULT_LABELS = {
  none: 'No failure',
  invalid_json: 'Invalid JSON',
  hang: 'Hang',
  daily_limit: 'Daily limit (429)',
  server_error: 'Server error (500)',
  truncated_stream: 'Truncated stream',
  topic_refused: 'Topic refused',
};

export type GenerationFault = keyof typeof GENERATION_FAULT_LABELS;

/** Returns a fetch function that asks the dev server for the fault in `faultStore`. */
export function createFaultInjectingFetch(
  faultStore: StoreApi<GenerationFault>
): (request: Request) => Promise<Response> {
  return (request) => {
    const fault = faultStore.getState();
    if (fault !== 'none') request.headers.set('X-Dev-Fault', fault);
    return fetch(request);
  };
}

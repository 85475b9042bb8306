import { buildGeneratedSlides } from '@/testing/builders';

import { createGenerationClient } from './generationClient';

const REQUEST_BODY = {
  topic: 'How volcanoes work',
  language: 'en',
  style: 'bold',
  length: 'short',
  installId: '7b0d7c5e-5a0e-4c59-9d39-0c7f3b6f8a11',
};
const SLIDES = buildGeneratedSlides(6);
const SLIDE_EVENTS = SLIDES.map((slide, position) => formatEvent('slide', { ...slide, position }));
const COMPLETE_EVENT = formatEvent('complete', { slideCount: 6 });

function formatEvent(name, data) {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** The body arrives one byte at a time, so that events and multi-byte characters are split. */
function buildResponse(text, { status = 200, contentType = 'text/event-stream' } = {}) {
  const chunks = Array.from(Buffer.from(text), (byte) => Uint8Array.of(byte)).values();
  return {
    ok: status === 200,
    status,
    headers: new Headers({ 'Content-Type': contentType }),
    text: async () => text,
    body: { getReader: () => ({ read: async () => chunks.next() }) },
  };
}

function buildStreamResponse(events = [...SLIDE_EVENTS, COMPLETE_EVENT]) {
  return buildResponse(events.join(': heartbeat\n\n'));
}

function createHangingFetch() {
  return jest.fn(() => new Promise(() => {}));
}

function generateSlides(fetch, overrides = {}) {
  return createGenerationClient('https://api.example', fetch).generateSlides({
    body: REQUEST_BODY,
    localDate: '2027-01-08',
    purchaseProof: null,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  });
}

afterEach(() => jest.useRealTimers());

describe('request', () => {
  it('has only the five generation fields in its body', async () => {
    const fetch = jest.fn(async () => buildStreamResponse());

    await generateSlides(fetch);

    expect(await fetch.mock.calls[0][0].json()).toEqual(REQUEST_BODY);
  });

  it.each([
    [null, {}],
    ['AppStore signed', { authorization: 'AppStore signed' }],
  ])('has the quota headers for purchaseProof %j', async (purchaseProof, expectedHeaders) => {
    const fetch = jest.fn(async () => buildStreamResponse());

    await generateSlides(fetch, { purchaseProof });

    expect(Object.fromEntries(fetch.mock.calls[0][0].headers)).toEqual({
      accept: 'text/event-stream',
      'content-type': 'application/json',
      'x-local-date': '2027-01-08',
      ...expectedHeaders,
    });
  });
});

describe('event stream', () => {
  it('returns slides in position order when they arrive in reverse', async () => {
    const response = buildStreamResponse([...SLIDE_EVENTS.toReversed(), COMPLETE_EVENT]);

    expect(await generateSlides(async () => response)).toEqual(SLIDES);
  });

  it('decodes characters that are split across chunks', async () => {
    const titleEvent = formatEvent('slide', { ...SLIDES[0], heading: '火山🌋', position: 0 });
    const response = buildStreamResponse([titleEvent, ...SLIDE_EVENTS.slice(1), COMPLETE_EVENT]);

    const slides = await generateSlides(async () => response);

    expect(slides[0].heading).toBe('火山🌋');
  });

  it('reports the outline before any slide', async () => {
    const sections = [
      { title: 'Opening', slides: [{ position: 0, layout: 'title', heading: 'A' }] },
    ];
    const events = [formatEvent('outline', { sections }), ...SLIDE_EVENTS, COMPLETE_EVENT];
    const onProgress = jest.fn();

    await generateSlides(async () => buildStreamResponse(events), { onProgress });

    expect(onProgress).toHaveBeenNthCalledWith(1, { sections, slides: Array(6).fill(null) });
  });

  it('fails when it ends without a terminal event', async () => {
    const generation = generateSlides(async () => buildStreamResponse(SLIDE_EVENTS.slice(0, 5)));

    await expect(generation).rejects.toMatchObject({ type: 'network' });
  });
});

describe('invalid response', () => {
  it('succeeds when the second response is valid', async () => {
    const fetch = jest
      .fn(async () => buildStreamResponse())
      .mockResolvedValueOnce(buildResponse('event: slide\ndata: {\n\n'));

    expect(await generateSlides(fetch)).toEqual(SLIDES);
  });

  it.each([
    ['malformed JSON', 'event: slide\ndata: {"layout":\n\n'],
    ['an unknown layout', formatEvent('slide', { ...SLIDES[0], layout: 'chart', position: 0 })],
    ['six points', formatEvent('slide', { ...SLIDES[1], points: [...'abcdef'], position: 1 })],
    [
      'a heading over its limit',
      formatEvent('slide', { ...SLIDES[0], heading: 'a'.repeat(91), position: 0 }),
    ],
    ['a position out of range', formatEvent('slide', { ...SLIDES[0], position: 6 })],
    ['a missing slide', [...SLIDE_EVENTS.slice(1), COMPLETE_EVENT].join('')],
    ['a captive portal page', '<html>Sign in</html>', 'text/html'],
  ])('fails after two requests for %s', async (...[, text, contentType]) => {
    const fetch = jest.fn(async () => buildResponse(text, { contentType }));

    await expect(generateSlides(fetch)).rejects.toMatchObject({ type: 'invalidResponse' });

    expect(fetch).toHaveBeenCalledTimes(2);
  });
});

describe('error response', () => {
  it.each([
    [429, '{"code":"daily_limit_reached"}', 'dailyLimit'],
    [429, '{"code":"rate_limited"}', 'rateLimited'],
    [403, '{"code":"pro_required"}', 'proRequired'],
    [503, '{"code":"unavailable"}', 'unavailable'],
    [500, '{"code":"unavailable"}', 'server'],
    [502, '<html>Bad Gateway</html>', 'server'],
  ])('maps status %i with %s to %s, without a retry', async (status, text, expectedType) => {
    const fetch = jest.fn(async () => buildResponse(text, { status }));

    await expect(generateSlides(fetch)).rejects.toMatchObject({ type: expectedType });

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('maps the code of an error event', async () => {
    const response = buildStreamResponse([formatEvent('error', { code: 'topic_refused' })]);

    await expect(generateSlides(async () => response)).rejects.toMatchObject({
      type: 'topicRefused',
    });
  });
});

describe('interruption', () => {
  it('times out 60 s after the first request, including the retry', async () => {
    jest.useFakeTimers();
    const invalidResponse = buildResponse('', { contentType: 'text/html' });
    const fetch = createHangingFetch().mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 40_000, invalidResponse))
    );
    const startTime = Date.now();

    const failure = generateSlides(fetch).catch(({ type }) => [type, Date.now() - startTime]);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await failure).toEqual(['timeout', 60_000]);
  });

  it('sends no request for a signal that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    const fetch = jest.fn(async () => buildStreamResponse());

    const generation = generateSlides(fetch, { signal: controller.signal });

    await expect(generation).rejects.toMatchObject({ type: 'network' });
    expect(fetch).not.toHaveBeenCalled();
  });

  it('closes the connection when the caller aborts', async () => {
    const controller = new AbortController();
    const fetch = createHangingFetch();
    const generation = generateSlides(fetch, { signal: controller.signal });

    controller.abort();

    await expect(generation).rejects.toMatchObject({ type: 'network' });
    expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
  });
});

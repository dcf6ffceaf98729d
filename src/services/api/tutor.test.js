import {fetchWithSession} from '../http/index.js';
import {streamReply} from './tutor.js';

jest.mock('../http/index.js', () => ({
  ...jest.requireActual('../http/ApiError.js'),
  fetchWithSession: jest.fn(),
}));

const DELTA_EVENT = 'event: delta\ndata: {"text":"你好𠮷"}\n\n';
const DONE_EVENT = 'event: done\ndata: {"remaining":7}\n\n';
const ERROR_EVENT =
  'event: error\ndata: {"statusCode":503,"code":"tutor_failed"}\n\n';

const rejectOnAbort = signal =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

/** Stubs a body that delivers `text` one byte at a time, then ends or stalls. */
const stubResponseBody = (text, {isStalled = false} = {}) => {
  const bytes = [...new TextEncoder().encode(text)];
  fetchWithSession.mockImplementation(async (_, {signal}) => {
    const read = async () => {
      if (bytes.length > 0) return {value: Uint8Array.of(bytes.shift())};
      return isStalled ? rejectOnAbort(signal) : {done: true};
    };
    return {ok: true, body: {getReader: () => ({read})}};
  });
};

const requestReply = (onText = () => {}) =>
  streamReply({}, {signal: new AbortController().signal, onText});

afterEach(() => jest.useRealTimers());

test('a character split across network chunks is decoded whole', async () => {
  const onText = jest.fn();
  stubResponseBody(DELTA_EVENT + DONE_EVENT);
  await requestReply(onText);
  expect(onText.mock.calls).toEqual([['你好𠮷']]);
});

test('the done event resolves to the tutor status', async () => {
  stubResponseBody(DONE_EVENT);
  await expect(requestReply()).resolves.toEqual({remaining: 7});
});

test('an error event rejects with its code', async () => {
  stubResponseBody(DELTA_EVENT + ERROR_EVENT);
  await expect(requestReply()).rejects.toMatchObject({code: 'tutor_failed'});
});

test('a stream that ends without a done event is a network error', async () => {
  stubResponseBody(DELTA_EVENT);
  await expect(requestReply()).rejects.toMatchObject({isNetwork: true});
});

test('a stream that is idle for 30 seconds is a network error', async () => {
  jest.useFakeTimers();
  stubResponseBody(DELTA_EVENT, {isStalled: true});
  const result = requestReply().catch(error => error);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await result).toMatchObject({isNetwork: true});
});

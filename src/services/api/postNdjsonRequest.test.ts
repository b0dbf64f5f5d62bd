import { DeviceEventEmitter } from 'react-native';

// These tests run axios on React Native's own XMLHttpRequest. Only the native module is mocked.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (name: string, listener: () => void) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
    sendRequest: (...parameters: unknown[]) =>
      parameters.find(parameter => typeof parameter === 'function')?.(1),
    abortRequest: jest.fn(),
  },
}));

// axios looks for XMLHttpRequest when it loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createApiClient } = jest.requireActual<typeof import('./apiClient')>('./apiClient');
const { postNdjsonRequest } =
  jest.requireActual<typeof import('./postNdjsonRequest')>('./postNdjsonRequest');

const REQUEST_ID = 1;

async function startRequest(status = 200) {
  const controller = new AbortController();
  const onEvents = jest.fn();
  const options = { signal: controller.signal, onEvents };
  const outcome = postNdjsonRequest(
    createApiClient('https://api.invalid'),
    '/stream',
    {},
    options,
  ).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}]);
  return { controller, onEvents, outcome };
}

/** Android reports the same byte counts for every chunk. */
function receiveText(text: string) {
  DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [REQUEST_ID, text, 0, -1]);
}

function completeResponse(errorMessage = '') {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorMessage, false]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports only complete lines', async () => {
  const { onEvents } = await startRequest();

  receiveText('{"text":"5 µg"}\n{"text":"Ni');

  expect(onEvents).toHaveBeenLastCalledWith([{ text: '5 µg' }]);
});

it('reports a chunk whose progress event was throttled', async () => {
  const { onEvents } = await startRequest();
  receiveText('{"text":"Ni');

  receiveText('ño"}\n');
  await jest.advanceTimersByTimeAsync(400);

  expect(onEvents).toHaveBeenLastCalledWith([{ text: 'Niño' }]);
});

it('outlasts 15 s while chunks arrive', async () => {
  const { outcome } = await startRequest();

  await jest.advanceTimersByTimeAsync(14_000);
  receiveText('1\n');
  await jest.advanceTimersByTimeAsync(14_000);
  receiveText('2\n');
  completeResponse();

  expect(await outcome).toEqual([1, 2]);
});

it('times out 15 s after the last chunk', async () => {
  const { outcome } = await startRequest();
  receiveText('1\n');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'network_error' });
});

it('fails when the connection is cut', async () => {
  const { outcome } = await startRequest();
  receiveText('1\n');

  completeResponse('unexpected end of stream');

  expect(await outcome).toMatchObject({ code: 'network_error' });
});

it('parses a refusal', async () => {
  const { outcome } = await startRequest(429);

  receiveText('{"code":"tutor_limit_reached","message":"Limit reached"}');
  completeResponse();

  expect(await outcome).toMatchObject({ status: 429, code: 'tutor_limit_reached' });
});

it('is cancelled by its signal', async () => {
  const { controller, outcome } = await startRequest();

  controller.abort();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});

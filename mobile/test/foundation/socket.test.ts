import { heartbeatMs, sessionEndedCloseCode } from '@marketplace/contract/socket';
import { AppState } from 'react-native';
import { session, startSession } from '../../src/lib/session';
import { keepSocketOpen, onFrame, sendFrame, socketConnected } from '../../src/lib/socket';
import { sessionOf, stubSockets } from './server';

let sockets: ReturnType<typeof stubSockets>;
let stop: () => void;
let changeAppState: (state: string) => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    changeAppState = listener as never;
    return { remove: jest.fn() };
  });
  sockets = stubSockets();
  startSession(sessionOf('mila'));
  stop = keepSocketOpen('mila-token');
  sockets[0].onopen();
});
afterEach(() => stop());

const pong = { data: '{"type":"pong"}' };

test('the token goes in a header, never in the URL', () => {
  expect(sockets[0].args).toEqual([
    'ws://127.0.0.1:4000/api/socket',
    undefined,
    { headers: { authorization: 'Bearer mila-token' } },
  ]);
});

test('a listener hears every frame of its type, repeats included', () => {
  const heard = jest.fn();
  const unsubscribe = onFrame('record.changed', heard);
  const data = JSON.stringify({ type: 'record.changed', kind: 'offer', id: '1' });
  [{ data }, pong, { data }].forEach(sockets[0].onmessage);
  unsubscribe();
  expect(heard).toHaveBeenCalledTimes(2);
});

test('a socket that answers its pings stays, and a silent one is replaced', () => {
  for (let beat = 0; beat < 4; beat++) {
    jest.advanceTimersByTime(heartbeatMs);
    sockets[0].onmessage(pong);
  }
  expect(sockets[0].send).toHaveBeenCalledTimes(4);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(2 * heartbeatMs + 500);
  expect(sockets).toHaveLength(2);
  expect(sendFrame({ type: 'ping' })).toBe(false);
});

test('a socket that died in the background is replaced within seconds of coming back', () => {
  changeAppState('active');
  jest.advanceTimersByTime(3000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('a socket that was given up while it opened is closed once it is open', () => {
  sockets[0].onclose({ code: 1006 });
  changeAppState('active');
  changeAppState('active');
  // Android has ignored this one's first `close`.
  const abandoned = sockets[1];
  abandoned.close.mockClear();
  abandoned.onopen?.();
  expect(abandoned.close).toHaveBeenCalled();
  expect(socketConnected.get()).toBe(false);
});

test('retries wait longer and longer, up to 15 seconds', () => {
  for (const longestWait of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const before = sockets.length;
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersByTime(longestWait / 2 - 1);
    expect(sockets).toHaveLength(before);
    jest.advanceTimersByTime(longestWait / 2 + 1);
    expect(sockets).toHaveLength(before + 1);
  }
});

test('the server can end the session', () => {
  sockets[0].onclose({ code: sessionEndedCloseCode });
  expect(session.get()).toBeNull();
});

test('once stopped, it never reconnects', () => {
  stop();
  jest.advanceTimersByTime(10 * heartbeatMs);
  expect([sockets.length, socketConnected.get()]).toEqual([1, false]);
});

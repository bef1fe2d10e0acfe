import type { Session } from '@marketplace/contract/accounts';

export function sessionOf(name: string, language = 'en') {
  return { token: `${name}-token`, user: { id: name, displayName: name, language } } as Session;
}

export function answer(status: number, body: unknown) {
  return { status, text: async () => JSON.stringify(body) };
}

export function stubFetch() {
  const fetch = jest.fn();
  globalThis.fetch = fetch;
  return fetch;
}

/** Replaces React Native's WebSocket, and returns every socket that is opened. */
export function stubSockets() {
  const opened: FakeSocket[] = [];
  class FakeSocket {
    send = jest.fn();
    close = jest.fn();
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    args: unknown[];
    constructor(...args: unknown[]) {
      this.args = args;
      opened.push(this);
    }
  }
  globalThis.WebSocket = FakeSocket as never;
  return opened;
}

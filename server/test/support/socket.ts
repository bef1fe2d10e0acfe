import { once } from 'node:events';
import type { ClientFrame, ServerFrame } from '@marketplace/contract/socket';
import { expect, vi } from 'vitest';
import WebSocket from 'ws';

export const socketUrl = (origin: string) => `${origin.replace('http', 'ws')}/api/socket`;

/** A person's socket, which keeps every frame that it gets. */
export async function openSocket(server: { url: string }, person: { token: string }) {
  const socket = new WebSocket(socketUrl(server.url), {
    headers: { authorization: `Bearer ${person.token}` },
  });
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString()) as ServerFrame));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    frames,
    closed,
    send: (frame: ClientFrame) => socket.send(JSON.stringify(frame)),
    receives: (frame: object) =>
      vi.waitFor(() => expect(frames).toContainEqual(expect.objectContaining(frame)), 20_000),
  };
}

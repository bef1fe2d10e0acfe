import { once } from 'node:events';
import { apiPrefix } from '@marketplace/contract/route';
import { socketPath, type ServerFrame } from '@marketplace/contract/socket';
import { WebSocket } from 'ws';

export async function openSocket(origin: string, token: string) {
  const socket = new WebSocket(origin + apiPrefix + socketPath, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString()) as ServerFrame));
  socket.on('error', () => socket.terminate());
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, frames, closeCode };
}

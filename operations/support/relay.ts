import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { freePort } from '../../scripts/support/ports.js';

/** Stands between a server and a service that other tests share, so that it can be cut off. */
export async function relayTo(serviceUrl: string) {
  const service = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((inbound) => {
    const outbound = connect(Number(service.port), service.hostname);
    for (const [from, to] of [
      [inbound, outbound],
      [outbound, inbound],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  }).unref();

  const port = await freePort();
  const restore = () => once(relay.listen(port, '127.0.0.1'), 'listening');
  await restore();
  return {
    url: Object.assign(new URL(serviceUrl), { port }).href,
    restore,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

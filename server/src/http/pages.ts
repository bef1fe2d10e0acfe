import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../core/refusal';

// Expo and Vite name the files in these folders by their content, so they never change.
const hashedName = /^\/(_expo|assets|admin\/assets)\//;

/** Serves a single-page app: its files, and its page for every other address under the prefix. */
export async function servePages(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    wildcard: false,
    suppressWarning: true,
  });
  server.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode === 200 && !request.is404 && hashedName.test(request.url);
    void reply.header(
      'cache-control',
      lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  server.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}

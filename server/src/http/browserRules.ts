import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export interface BrowserRules {
  /** People reach us over HTTPS, so browsers may insist on it. */
  https: boolean;
  /** Other sites whose pages may call the API. */
  corsOrigins: string[];
}

/** Tells browsers what our pages may do, and who else may read our answers. */
export async function applyBrowserRules(
  server: FastifyInstance,
  { https, corsOrigins }: BrowserRules,
): Promise<void> {
  // Built once here; @fastify/helmet would build it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The app writes its styles at run time, and resizes photos through blob and data URLs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: https && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // The window of an outside sign-in reports back to the one that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: corsOrigins.length === 0,
  });
  server.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  if (corsOrigins.length === 0) return;
  await server.register(import('@fastify/cors'), {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
    maxAge: 3600,
  });
}

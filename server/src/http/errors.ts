import type { ErrorBody } from '@marketplace/contract/errors';
import type { Language } from '@marketplace/contract/languages';
import { text } from '@marketplace/contract/texts';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../core/refusal';
import { translate } from '../core/translate';
import { isDatabaseOutage } from '../db/outage';
import { FileStoreOutage } from '../services/files/fileStore';
import { languageOf } from './identify';

type Answer = Pick<Refusal, 'reason' | 'details'> & { status: number };

/** What to tell the caller about an error. One that is not the caller's doing is logged. */
export function answerTo(error: unknown, log: FastifyBaseLogger): Answer {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as Partial<FastifyError>;
  if (statusCode === 413) return new Refusal(413, text('errors.tooLarge'));
  if (statusCode === 429) return new Refusal(429, text('errors.tooFast'));
  if (statusCode < 500) return new Refusal(422, text('errors.unreadable'));

  log.error({ err: error }, 'request failed');
  if (error instanceof FileStoreOutage) return new Refusal(503, text('errors.photosUnavailable'));
  if (isDatabaseOutage(error)) return new Refusal(503, text('errors.unavailable'));
  return { status: 500, reason: text('errors.internal'), details: {} };
}

export function errorBodyOf(
  { reason, details: { fields, recordId } }: Answer,
  language: Language,
): ErrorBody {
  return {
    code: reason.key,
    message: translate(reason, language),
    fields:
      fields &&
      Object.fromEntries(
        Object.entries(fields).map(([field, problem]) => [field, translate(problem, language)]),
      ),
    recordId,
  };
}

export function answerWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const answer = answerTo(error, request.log.child({ route: request.routeOptions.url }));
  const { retryAfterSeconds } = answer.details;
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  void reply
    .code(answer.status)
    .header('cache-control', 'no-store')
    .send(errorBodyOf(answer, languageOf(request)));
}

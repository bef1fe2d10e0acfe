import type { ErrorBody } from '@marketplace/contract/errors';
import type { Language } from '@marketplace/contract/languages';
import { text } from '@marketplace/contract/texts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../core/refusal';
import { translate } from '../core/translate';
import { languageOf } from './identify';

/** What to tell the caller about an error, or nothing if the fault is ours. */
function refusalOf(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(413, text('errors.tooLarge'));
  if (statusCode === 429) return new Refusal(429, text('errors.tooFast'));
  return statusCode < 500 ? new Refusal(422, text('errors.unreadable')) : undefined;
}

export function errorBodyOf(
  { reason, details: { fields, recordId } }: Pick<Refusal, 'reason' | 'details'>,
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
  const refusal = refusalOf(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const answer = refusal ?? { status: 500, reason: text('errors.internal'), details: {} };
  if (refusal?.details.retryAfterSeconds) {
    void reply.header('retry-after', refusal.details.retryAfterSeconds);
  }
  void reply.code(answer.status).send(errorBodyOf(answer, languageOf(request)));
}

import {
  fallbackLanguage,
  firstSpokenLanguage,
  type Language,
} from '@marketplace/contract/languages';
import type { Route } from '@marketplace/contract/route';
import { text } from '@marketplace/contract/texts';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../core/caller';
import type { Context } from '../core/context';
import { Refusal, signedOut } from '../core/refusal';
import { callerOfToken } from '../modules/accounts/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Finds the caller and checks their access, before any body is read. */
export async function admit(
  context: Context,
  request: FastifyRequest,
  access: Route['access'],
  token = bearerToken(request),
): Promise<void> {
  if (token === undefined && access === 'anyone') return;
  request.caller = token === undefined ? undefined : await callerOfToken(context, token);
  if (!request.caller) throw signedOut();
  if (access === 'admin' && !request.caller.isAdmin) {
    throw new Refusal(403, text('errors.adminsOnly'));
  }
}

/** The best language that the request asks for, else the caller's own. */
export function languageOf(request: FastifyRequest): Language {
  const tags = (request.headers['accept-language'] ?? '')
    .split(',')
    .map((entry) => {
      const [tag = '', weight = '1'] = entry.split(/;\s*q=/);
      return { tag: tag.trim(), weight: Number(weight) };
    })
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ tag }) => tag);
  return firstSpokenLanguage(tags) ?? request.caller?.language ?? fallbackLanguage;
}

import { errorBody } from '@marketplace/contract/errors';
import { idempotencyHeader, type Route } from '@marketplace/contract/route';
import { clientFrame } from '@marketplace/contract/socket';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { z } from 'zod';
import { createLog } from '../../src/cli/log';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { everyRoute, jsonSchemaOf, sampleOf, send, soundRequest, type Request } from './requests';
import { buildWorld, type World } from './world';

const seed = Number(process.env.SEED ?? 7);
const nilId = '00000000-0000-0000-0000-000000000000';

const badTexts = ['', ' ', 'a\0b', "'; drop table users; --", '%_\\', ':* & | ! (', '__proto__'];
badTexts.push('x'.repeat(3000), '😀'.repeat(40), '\u0301', nilId, '0000-01-01', '2027-02-30');
badTexts.push('9999-12-31', '-1', '1.5', '2147483648', '9007199254740991', '1e400', 'NaN');
const badNumbers = [-1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const badValues = [...badTexts, '\ud800', ...badNumbers, null, true, [], [null], [nilId], {}];

// A cursor is a list of sort values, so these get past its decoding.
const sortValues = [
  'a\0b',
  '\ud800',
  '',
  '0000-01-01T00:00:00.000Z',
  0.5,
  2 ** 53 - 1,
  1e308,
  null,
];
const badCursors = sortValues
  .flatMap((value) => [[value], [value, nilId], [true, value], [0, value], [0, value, nilId]])
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

const badBodies = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"isAdmin":true}}',
  '\0',
  '\xff\xd8\xff',
];
badBodies.push('['.repeat(30_000) + ']'.repeat(30_000));

const badHeaders: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': ';;;' },
  { 'accept-language': ';q=,*;q=NaN,__proto__' },
  { [idempotencyHeader]: 'k'.repeat(1000) },
  { [idempotencyHeader]: 'ÿ' },
];

/** The sound body with one field wrong at a time, and then random bodies. */
function* malformedBodies(schema: z.ZodType, sound: object): Generator<object> {
  const names = Object.keys({ ...jsonSchemaOf(schema).properties, ...sound });
  for (const name of names) {
    for (const value of badValues) yield { ...sound, [name]: value };
  }
  const fields = Object.fromEntries(names.map((name) => [name, fc.jsonValue()]));
  yield* fc.sample(fc.record(fields, { requiredKeys: [] }), { seed, numRuns: names.length * 3 });
}

/** The sound request with one thing wrong at a time. */
function* malformed(route: Route, sound: Request): Generator<Request> {
  for (const part of ['params', 'query'] as const) {
    for (const name of Object.keys(route[part]?.shape ?? {})) {
      for (const value of name === 'cursor' ? [...badTexts, ...badCursors] : badTexts) {
        yield { ...sound, [part]: { ...sound[part], [name]: value } };
      }
    }
  }
  for (const headers of badHeaders) yield { ...sound, headers };
  if (route.method === 'GET') return;

  for (const body of badBodies) yield { ...sound, body: Buffer.from(body, 'latin1') };
  if (!route.body) return;

  // The server validates with this very schema, so a problem that it has worded once is not sent
  // again. Every body still goes through the schema here, and all that pass it are sent.
  const sentProblems = new Set<string>();
  for (const body of malformedBodies(route.body, sound.body as object)) {
    const { error } = route.body.safeParse(body);
    const problems = error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    if (problems?.every((problem) => sentProblems.has(problem))) continue;
    problems?.forEach((problem) => sentProblems.add(problem));
    yield { ...sound, body };
  }
}

const loggedErrors: string[] = [];
const log = createLog('error', { write: (line) => loggedErrors.push(line) });
const server = await startTestServer({}, { log });
const untouched = await buildWorld(server);

/** Validation and the reading of a cursor give these, whichever party asks. */
const validationCodes = [
  'errors.invalid',
  'errors.unreadable',
  'errors.tooLarge',
  'fields.invalid',
];

let spare: World | undefined;

test.each(everyRoute)('%s never fails on a malformed request', async (_, route) => {
  const writes = route.method !== 'GET';
  const world = writes ? (spare ??= await buildWorld(server)) : untouched;
  const callers = route.access === 'admin' ? [world.admin] : world.parties;
  const failures: string[] = [];
  for (const request of malformed(route, soundRequest(route, world))) {
    const hasBadParams = route.params?.safeParse(request.params).success === false;
    for (const { token } of callers) {
      const { status, text } = await send(world, route, request, token);
      const error = status >= 400 ? errorBody.safeParse(JSON.parse(text)).data : undefined;
      if (status >= 500 || (status >= 400 && !error))
        failures.push(`${status} ${JSON.stringify(request).slice(0, 300)}`);
      // One route's successes must not close the records, or end the sessions, that the next needs.
      if (writes && status < 400) spare = undefined;
      if (hasBadParams || (error && validationCodes.includes(error.code))) break;
    }
  }
  expect(failures, loggedErrors.at(-1)).toEqual([]);
});

function* malformedFrames(world: World): Generator<string | Buffer> {
  yield* badBodies.map((body) => Buffer.from(body, 'latin1'));
  for (const schema of clientFrame.options.map(jsonSchemaOf)) {
    const sound = sampleOf(schema, world.fieldsFor()) as object;
    for (const name of Object.keys(schema.properties ?? {})) {
      for (const value of badValues) yield JSON.stringify({ ...sound, [name]: value });
    }
  }
  yield* fc.sample(fc.json(), { seed, numRuns: 30 });
}

test('a malformed frame is refused, or closes only its own socket', async () => {
  const world = await buildWorld(server);
  const earlierErrors = loggedErrors.length;
  const bystander = await openSocket(server, world.parties[1]!);
  // Frames are answered in order, so the refusal of this one shows that the one before is done.
  const last = { type: 'message.send', conversationId: nilId, key: 'last' } as const;

  for (const frame of malformedFrames(world)) {
    const { socket, frames, closed, send } = await openSocket(server, world.parties[0]!);
    const answered = new Promise((resolve) =>
      socket.on(
        'message',
        (data) => data.toString().includes('"key":"last"') && resolve('answered'),
      ),
    );
    socket.send(frame);
    send(last);
    const shown = frame.toString().slice(0, 200);
    expect(['answered', 1008, 1009], shown).toContain(await Promise.race([answered, closed]));
    expect(JSON.stringify(frames), shown).not.toContain('errors.internal');
    socket.terminate();
  }

  expect(loggedErrors.slice(earlierErrors)).toEqual([]);
  bystander.send({ type: 'ping' });
  await bystander.receives({ type: 'pong' });
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { users } from '../../src/db/schema/accounts';
import { updateDeliveries } from '../../src/db/schema/admin';
import { notifications } from '../../src/db/schema/notifications';
import { deliverUpdate } from '../../src/modules/admin/updates';
import { signUp, signUpAdmin, type Person } from '../support/people';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const admin = await signUpAdmin(server);

const adjustment = ({ id }: Person, amountCents: number, note = 'Bank transfer') => ({
  params: { id },
  body: { amountCents, note },
});

const balanceOf = async (person: Person) => (await person.call('readAccount')).walletBalanceCents;

test('a repeated adjustment moves money once, and the person reads why', async () => {
  const person = await signUp(server);
  const request = { ...adjustment(person, 2500), headers: { 'idempotency-key': randomUUID() } };
  const [action, repeat] = await Promise.all([1, 2].map(() => admin.call('adjustWallet', request)));
  expect(repeat).toEqual(action);
  expect(await balanceOf(person)).toBe(2500);
  expect((await person.call('listWalletTransactions')).items).toMatchObject([
    { amountCents: 2500, reason: 'adjustment', refId: action!.id, note: 'Bank transfer' },
  ]);
  expect((await person.call('listNotifications')).items).toHaveLength(1);
});

test.each([
  [0, 'A reason', 'amountCents'],
  [100_000_001, 'A reason', 'amountCents'],
  [-100_000_001, 'A reason', 'amountCents'],
  [12.5, 'A reason', 'amountCents'],
  [100, '  ', 'note'],
])('%d cents for %j is refused at %s', async (amountCents, note, field) => {
  const { status, fields } = await admin.attempt(
    'adjustWallet',
    adjustment(admin, amountCents, note),
  );
  expect([status, Object.keys(fields!)]).toEqual([422, [field]]);
});

test('adjustments at once never overdraw, and the record holds exactly those made', async () => {
  const amounts = fc.array(fc.integer({ min: -5000, max: 5000 }).filter(Boolean), { minLength: 4 });
  const property = fc.asyncProperty(amounts, async (tried) => {
    const person = await signUp(server);
    const answers = await Promise.all(
      tried.map((amount) => admin.attempt('adjustWallet', adjustment(person, amount))),
    );
    expect(answers.filter(({ status }) => status !== 201 && status !== 409)).toEqual([]);
    const made = tried.filter((_, index) => answers[index]!.status === 201);
    expect(await balanceOf(person)).toBe(made.reduce((sum, amount) => sum + amount, 0));
    expect(await balanceOf(person)).toBeGreaterThanOrEqual(0);

    const { items } = await admin.call('listAdminActions');
    const recorded = items.filter(({ user }) => user?.id === person.id);
    expect(recorded.map(({ amountCents }) => amountCents).sort()).toEqual(made.sort());
  });
  await fc.assert(property, { seed: 4, numRuns: 6 });
});

test('a person is found by part of their email or name, and % is no wildcard', async () => {
  const person = await signUp(server, 'Grace 100% Hopper');
  for (const q of [` ${person.email.toUpperCase()} `, 'hopper', '0%']) {
    const { items } = await admin.call('listPeople', { query: { q } });
    expect(items.map(({ id }) => id)).toEqual([person.id]);
  }
});

test('an update reaches everybody once, in their language or else in English', async () => {
  const readers = await server.db
    .insert(users)
    .values(
      Array.from({ length: 250 }, (_, index) => ({
        email: `reader${index}@example.com`,
        displayName: 'Reader',
        authProvider: 'external' as const,
        language: index % 2 ? ('de' as const) : ('nl' as const),
      })),
    )
    .returning();
  const body = { en: 'Repairs are here', de: 'Reparaturen sind da', nl: '' };
  const { id: actionId } = await admin.call('sendUpdate', { body });
  // A job may run twice.
  await Promise.all([1, 2].map(() => deliverUpdate.run(server.context, { actionId })));
  await vi.waitFor(async () => expect(await server.db.$count(updateDeliveries)).toBe(0));

  const sent = await server.db.select().from(notifications).where(eq(notifications.type, 'update'));
  for (const { id, language } of readers) {
    const words = sent.filter(({ userId }) => userId === id).map(({ text }) => text.params?.words);
    expect(words).toEqual([language === 'de' ? body.de : body.en]);
  }
});

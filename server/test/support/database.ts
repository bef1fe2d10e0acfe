import { randomUUID } from 'node:crypto';
import pg from 'pg';

const postgresUrl = process.env.TEST_DATABASE_URL;

/** PGlite has one connection, so races only show on PostgreSQL. */
export const onPostgres = Boolean(postgresUrl);

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the PostgreSQL that TEST_DATABASE_URL names. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

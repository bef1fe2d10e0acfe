import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

export interface Preparable<Row> {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Row[]> };
}

/** What `make` gives for a database handle, made at its first use. */
export function oncePerHandle<Made>(make: (db: Queries) => Made): (db: Queries) => Made {
  const byHandle = new WeakMap<Queries, Made>();
  return (db) => {
    if (!byHandle.has(db)) byHandle.set(db, make(db));
    return byHandle.get(db) as Made;
  };
}

let statementCount = 0;

/** A query that Drizzle builds and PostgreSQL parses once per connection, for the hot paths. */
export function prepared<Statement>(
  build: (db: Queries) => { prepare: (name: string) => Statement },
): (db: Queries) => Statement {
  const name = `statement_${++statementCount}`;
  return oncePerHandle((db) => build(db).prepare(name));
}

/** A prepared statement for each shape of a query. Shapes must be few: each is kept for good. */
export function preparedByShape<Shape, Statement>(
  build: (db: Queries, shape: Shape) => { prepare: (name: string) => Statement },
): (db: Queries, shape: Shape) => Statement {
  const byShape = new Map<string, (db: Queries) => Statement>();
  return (db, shape) => {
    const key = JSON.stringify(shape);
    const statementOn = byShape.get(key) ?? prepared((queries) => build(queries, shape));
    byShape.set(key, statementOn);
    return statementOn(db);
  };
}

/** A prepared statement's parameter. */
export const given = sql.placeholder;

/** Nesting keeps Drizzle from dropping table names, which a correlated subquery needs. */
export function subquery<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** A moment as the contract's ISO string, written by the database: inside JSON, or to spare Node. */
export function isoText(column: PgColumn): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

type JsonColumns<Row> = Record<keyof Row, PgColumn | SQL>;

export function jsonRow<Row>(columns: JsonColumns<Row>): SQL<Row> {
  const pairs = Object.entries(columns).map(([key, value]) => sql`'${sql.raw(key)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** All rows as one JSON value: to nest them in a row, or since Node reads it quicker than cells. */
export function jsonRows<Row>(columns: JsonColumns<Row>, order: SQL[]): SQL<Row[]> {
  return sql`coalesce(json_agg(${jsonRow(columns)} order by ${sql.join(order, sql`, `)}), '[]')`;
}

/** The database's clock, moved by this many seconds. */
export function secondsFromNow(seconds: number): SQL<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

/** The row of a statement that cannot come back empty. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Drizzle wraps the driver's error, which carries the SQLSTATE. */
export function isUniqueViolation(error: unknown): boolean {
  return (error as { cause?: { code?: string } }).cause?.code === '23505';
}

import type { TestServer } from './server';

/** Searches every row of every table, the job queue's included. Gives `table: word` for each find. */
export async function tablesHolding({ context }: TestServer, words: string[]) {
  const { rows: tables } = await context.executeSql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const finds = [];
  for (const { name } of tables as { name: string }[]) {
    const { rows } = await context.executeSql(`select whole::text as row from ${name} whole`);
    const content = JSON.stringify(rows).toLowerCase();
    finds.push(
      ...words
        .filter((word) => content.includes(word.toLowerCase()))
        .map((word) => `${name}: ${word}`),
    );
  }
  return finds;
}

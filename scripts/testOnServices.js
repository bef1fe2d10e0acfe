// The server's tests once more on PostgreSQL, where races show, and then the built commands as an
// operator runs them, on that PostgreSQL and an S3-compatible store.
import { announce, attempt } from './support/commands.js';
import { buildParts } from './support/parts.js';
import { startPostgres } from './support/postgres.js';
import { startSeaweedFs } from './support/seaweedfs.js';

await buildParts(['server']);
announce('Starting SeaweedFS and PostgreSQL');
const seaweedFs = await startSeaweedFs();
try {
  const postgres = await startPostgres({ fsync: false });
  process.env.TEST_DATABASE_URL = postgres.url;
  for (const [name, value] of Object.entries(seaweedFs.settings)) {
    process.env[`TEST_${name}`] = value;
  }
  const suites = ['npm test --workspace server', 'npx vitest run --root operations'];
  process.exitCode = suites.map(attempt).every(Boolean) ? 0 : 1;
  await postgres.remove();
} finally {
  await seaweedFs.remove();
}

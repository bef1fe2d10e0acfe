// The server's tests once more, on a real PostgreSQL, where races show.
import { attempt } from './support/commands.js';
import { startPostgres } from './support/postgres.js';

const postgres = await startPostgres({ fsync: false });
process.env.TEST_DATABASE_URL = postgres.url;
process.exitCode = attempt('npm test --workspace server') ? 0 : 1;
await postgres.remove();

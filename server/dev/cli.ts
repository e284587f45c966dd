// Runs the production CLI from source, on the dev database unless DATABASE_URL is set.
import { prepareDevDatabase } from './localDatabase.js';

// `npm --prefix server` changes the working directory; file arguments are relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
process.env.DATABASE_URL = await prepareDevDatabase();
await import('../src/cli/main.js');

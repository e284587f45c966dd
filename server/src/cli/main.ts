import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { migrateDatabase } from '../db/migrate.js';
import { runWithDatabase } from './cliContext.js';
import { addMediaCommands } from './mediaCommands.js';
import { addOperatorCommands } from './operatorCommands.js';
import { addVenueCommands } from './venueCommands.js';

const program = new Command('bitepin');
program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() => runWithDatabase(migrateDatabase));
addVenueCommands(program);
addMediaCommands(program);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // A DrizzleQueryError's own message is the whole statement with its parameters.
  program.error(String(error instanceof DrizzleQueryError ? error.cause : error));
}

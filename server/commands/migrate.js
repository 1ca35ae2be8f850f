import { migrateDatabase } from '../database/migrateDatabase.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(
  async (context) => {
    const names = await migrateDatabase(context);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
  },
  { requiresMigrations: false },
);

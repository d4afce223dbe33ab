import { Command } from 'commander';
import { assertMigrated } from '../services/setup.service.js';
import { resync } from '../services/sync.service.js';
import { withStore, withUncheckedStore } from './connect.js';
import { printResult } from './terminal.js';

async function migrate() {
  await withUncheckedStore(async (store) => {
    await store.migrate();
    await assertMigrated(store);
  });
  printResult('The database is up to date.');
}

async function startFullPasses() {
  await withStore(resync);
  printResult('Every tablet will compare all that it holds with the server at its next sync.');
}

export const migrateCommand = new Command('migrate')
  .description('bring an empty or older database up to date')
  .action(migrate);

export const resyncCommand = new Command('resync')
  .description('make every tablet do a full pass, as needed after a restore')
  .action(startFullPasses);

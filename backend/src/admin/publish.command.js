import path from 'node:path';
import { Command } from 'commander';
import { publishFolder } from '../services/publishing/publishFolder.js';
import { describeSummary } from '../services/publishing/summary.js';
import { withPublishingContext } from './connect.js';
import { createProgress, printResult, printWaiting } from './terminal.js';

async function publish(place, { dryRun }) {
  const folder = path.basename(place) === 'council.json' ? path.dirname(place) : place;
  const options = { dryRun, onProgress: createProgress('Files read'), onWait: printWaiting };
  const summary = await withPublishingContext((context) => publishFolder(context, folder, options));
  printResult(describeSummary(summary));
  if (dryRun) printResult('This was a dry run: nothing was published.');
}

export const publishCommand = new Command('publish')
  .description("publish a folder's council.json and its PDFs: all of it, or nothing")
  .argument('<folder>')
  .option('--dry-run', 'check everything and show what would change')
  .action(publish);

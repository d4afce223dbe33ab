import path from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import { readSettings } from '../config/settings.js';
import { createClient, findZone } from '../services/oparl/fetching/client.js';
import { importOparl } from '../services/oparl/importOparl.js';
import { describeImport } from '../services/oparl/report.js';
import { date } from '../services/publishing/fields.js';
import { withPublishingContext } from './connect.js';
import { createProgress, printNotice, printResult, printWaiting } from './terminal.js';

const DEFAULT_MONTHS = 24;
const ISO_DATE = 'yyyy-MM-dd';
const EXIT_PARTLY_DONE = 2;

function parseSince(typed) {
  const { success, data } = date.safeParse(typed);
  if (!success) throw new InvalidArgumentError('Write the date as 2027-01-31 or 31.1.2027.');
  return data;
}

async function runImport(typedUrl, { since }) {
  const url = typedUrl.trim();
  const result = await withPublishingContext(async (context) => {
    const client = createClient(await findZone(url));
    const downloadsDir = path.join(readSettings(['filesDir']).filesDir, 'downloads');
    return importOparl({ ...context, client, downloadsDir }, url, {
      since: since ?? lightFormat(subMonths(context.now(), DEFAULT_MONTHS), ISO_DATE),
      onPage: ({ name, count }) => printNotice(`Read from the ${name} list: ${count}`),
      onProgress: createProgress('Files fetched'),
      onWait: printWaiting,
    });
  });
  printResult(describeImport(result));
  const { missed, unconfirmed, failedFiles } = result;
  if ([...missed, ...unconfirmed, ...failedFiles].length > 0) process.exitCode = EXIT_PARTLY_DONE;
}

export const importOparlCommand = new Command('import-oparl')
  .description('publish what an OParl endpoint offers; later runs bring only the changes')
  .argument('<url>', 'the address of the OParl System, or of one Body')
  .option(
    '--since <date>',
    `leave out what is older (default: ${DEFAULT_MONTHS} months back)`,
    parseSince,
  )
  .action(runImport);

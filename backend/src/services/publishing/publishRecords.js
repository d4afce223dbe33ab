import { saveCouncil } from '../council.service.js';
import { assertHoldsPapers } from '../setup.service.js';
import { findOvertakenAnswers, listTasksAtStake } from './checks/answers.js';
import { listDocuments, problemWith } from './entries.js';
import { STORED_FIELDS } from './fields.js';
import { parsePublication } from './parsePublication.js';
import { CLERK, planPublication } from './plan.js';
import { PublicationRefused } from './PublicationRefused.js';
import { findStoredFile } from './storedFiles.js';
import { changesAnything, summarize } from './summary.js';

function refuseIfAny(problems) {
  if (problems.length > 0) throw new PublicationRefused(problems);
}

async function findAnswerProblems(queries, plan) {
  const problems = [];
  for (const task of listTasksAtStake(plan)) {
    problems.push(...findOvertakenAnswers(task, await queries.listAnswersTo(task.id), plan));
  }
  return problems;
}

async function rememberWithdrawals(writer, { listed }) {
  for (const { name, record, parent } of listed) {
    if (record.withdrawn && parent.type === 'council') {
      await writer.rememberImport(CLERK, name, true);
    }
  }
}

/** Publishes a parsed publication whose documents describe their files: all of it, or nothing. */
export async function publishParsed(context, { publication, problems }, options) {
  const { store } = context;
  const { source = CLERK, dryRun = false } = options;
  const now = context.now();
  const withdrawnByClerk = await store.recallImport(CLERK);
  const published = await store.loadCouncil();
  const plan = planPublication(published, publication, { source, now, withdrawnByClerk });
  refuseIfAny([...problems, ...plan.problems, ...(await findAnswerProblems(store, plan))]);

  const summary = summarize(plan);
  if (dryRun || !changesAnything(summary)) return summary;

  // Not sooner, so that publishing the old folders again can fill a files folder that was lost.
  await assertHoldsPapers(store, context.files);
  await saveCouncil(store, plan.council, now, {
    async beforeSaving(writer) {
      // A member may have answered since the first look.
      refuseIfAny(await findAnswerProblems(writer, plan));
      if (source === CLERK) await rememberWithdrawals(writer, plan);
    },
  });
  return summary;
}

/**
 * Publishes records in the shape of council.json whose documents give the `checksum` of a stored
 * file in place of `file`. Only for the holder of the lock.
 */
export async function publishRecords(context, council, options = {}) {
  const { publication, problems } = parsePublication(council, STORED_FIELDS);
  for (const { name, record } of listDocuments(publication)) {
    const stored = await findStoredFile(context, record.checksum);
    if (stored) Object.assign(record, stored);
    else problems.push(problemWith(name, 'checksum', 'names no stored file'));
  }
  return publishParsed(context, { publication, problems }, options);
}

import { Command } from 'commander';
import { listResponses } from '../services/task.service.js';
import { withStore } from './connect.js';
import { formatTable, printResult } from './terminal.js';

const COLUMNS = ['Username', 'Name', 'Answer', 'Time', 'Comment'];

const rowOf = ({ username, name, response, answeredAt, comment }) => [
  username,
  name,
  response ?? 'not answered',
  answeredAt ?? '',
  comment ?? '',
];

async function printResponses(taskId) {
  const { task, answers, missing, totals } = await withStore((store) =>
    listResponses(store, taskId.trim().normalize()),
  );
  const heading = task ? `${task.title}\nDeadline: ${task.deadline}` : 'This task is withdrawn.';
  const table = formatTable([COLUMNS, ...[...answers, ...missing].map(rowOf)]);
  const counts = Object.entries({ ...totals, 'not answered': missing.length })
    .map(([response, count]) => `${response}: ${count}`)
    .join('\n');
  printResult([heading, table, counts].join('\n\n'));
}

export const responsesCommand = new Command('responses')
  .description('list who answered a task, what and when, who has not, and the totals')
  .argument('<task-id>')
  .action(printResponses);

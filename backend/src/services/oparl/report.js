import { nameOf } from '../publishing/entries.js';
import { describeSummary } from '../publishing/summary.js';

const section = (heading, lines) =>
  lines.length > 0 ? [`${heading}: ${lines.length}`, ...lines.map((line) => `  ${line}`)] : [];

function describeFailedFile({ document, reason, isKept }) {
  const outcome = isKept ? 'The earlier version stays.' : 'It is left out.';
  return `${nameOf('document', document.id)} ${document.title}: ${reason}. ${outcome}`;
}

export function describeImport({ summary, bodies, remarks, unconfirmed, failedFiles }) {
  const bodyLines = bodies.map(({ id, name }) => `${nameOf('body', id)} ${name}`);
  return [
    ...section("Bodies, for the members' bodyIds", bodyLines),
    ...section('Gaps in the source', remarks),
    ...section('Missing from a list that seems incomplete, and so not withdrawn', unconfirmed),
    ...section('Files not imported', failedFiles.map(describeFailedFile)),
    describeSummary(summary),
  ].join('\n');
}

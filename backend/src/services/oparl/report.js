import { nameOf } from '../publishing/entries.js';
import { describeSummary, sectionOfLines } from '../publishing/summary.js';

function describeFailedFile({ document, reason, isKept }) {
  const outcome = isKept ? 'The earlier version stays.' : 'It is left out.';
  return `${nameOf('document', document.id)} ${document.title}: ${reason}. ${outcome}`;
}

export function describeImport({ summary, bodies, remarks, missed, unconfirmed, failedFiles }) {
  const bodyLines = bodies.map(({ id, name }) => `${nameOf('body', id)} ${name}`);
  return [
    ...sectionOfLines("Bodies, for the members' bodyIds", bodyLines),
    ...sectionOfLines('Gaps in the source', remarks),
    ...sectionOfLines('Not imported', missed),
    ...sectionOfLines(
      'Missing from a list that seems incomplete, and so not withdrawn',
      unconfirmed,
    ),
    ...sectionOfLines('Files not imported', failedFiles.map(describeFailedFile)),
    describeSummary(summary),
  ].join('\n');
}

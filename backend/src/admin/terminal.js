const PROGRESS_INTERVAL_MS = 1000;

// Titles and comments come from other people, and must not move the cursor or reverse the text.
const CONTROLS = /[^\P{Cc}\n]|\p{Bidi_Control}/gu;

const printable = (text) => text.replace(CONTROLS, ' ');

export const printResult = (text) => console.log(printable(text));

/** For progress and errors, which stay out of a result that is sent to a file. */
export const printNotice = (text) => console.error(printable(text));

export const printWaiting = () => printNotice('Waiting for another publication to finish …');

/** Gives a function that reports `{ done, total }`: each second at most, and at the end. */
export function createProgress(label) {
  let lastPrinted = -Infinity;
  return ({ done, total }) => {
    if (done < total && performance.now() - lastPrinted < PROGRESS_INTERVAL_MS) return;
    lastPrinted = performance.now();
    printNotice(`${label}: ${done} of ${total}`);
  };
}

/** Lines up rows of texts in columns. A row stays one line, whatever its texts hold. */
export function formatTable(rows) {
  const cells = rows.map((row) => row.map((text) => text.replace(/\s+/g, ' ')));
  const widths = cells[0].map((_, column) => Math.max(...cells.map((row) => row[column].length)));
  const lines = cells.map((row) => row.map((text, column) => text.padEnd(widths[column])));
  return lines.map((line) => line.join('  ').trimEnd()).join('\n');
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawPlan } from './drawing/drawPlan.js';
import { drawReport } from './drawing/drawReport.js';
import { drawScan } from './drawing/drawScan.js';
import { buildCouncil } from './records/council.js';

const DRAW_LAYOUT = { plan: drawPlan, report: drawReport, scan: drawScan };

/**
 * Writes the demo council's council.json and PDFs into a folder that `publish` takes, and returns
 * the council. Its dates are relative to the week of `today`; the same day gives the same bytes.
 */
export async function writeDemoCouncil(folder, today) {
  const { council, papers } = buildCouncil(today);
  await mkdir(folder, { recursive: true });
  for (const [file, { layout = 'report', ...paper }] of papers) {
    await writeFile(path.join(folder, file), await DRAW_LAYOUT[layout](paper));
  }
  await writeFile(path.join(folder, 'council.json'), JSON.stringify(council, null, 2));
  return council;
}

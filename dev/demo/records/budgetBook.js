import { crc32 } from 'node:zlib';
import {
  BUDGET_INTRODUCTION,
  BUDGET_LINES,
  BUDGET_TITLE,
  BUDGET_YEARS,
  SERVICES,
} from '../content/budget.js';
import { section } from './blocks.js';
import { moneyTable, totalsOf } from './money.js';

const YEARLY_GROWTH = 1.03;
const LINE_SPREAD = 0.5;
const YEAR_SPREAD = 0.05;

/** A factor near 1 that is always the same for the same key, so that the figures look uneven. */
function variation(key, spread) {
  return 1 + spread * (crc32(key) / 2 ** 32 - 0.5);
}

function linesOf(centre, spending) {
  return Object.entries(BUDGET_LINES).map(([line, share]) => {
    const usual = spending * share * variation(centre + line, LINE_SPREAD);
    const amounts = BUDGET_YEARS.map(
      (year, index) =>
        usual * YEARLY_GROWTH ** index * variation(year + centre + line, YEAR_SPREAD),
    );
    return [line, ...amounts.map((amount) => Math.round(amount / 10) * 10)];
  });
}

const summarise = (parts) => parts.map(({ name, rows }) => [name, ...totalsOf(rows)]);

function figures(label, rows) {
  const bars = rows.map((row) => [row[0], row.at(-1)]).filter(([, amount]) => amount > 0);
  return [
    moneyTable([label, ...BUDGET_YEARS], rows),
    ...section('Where the money goes next year'),
    { type: 'chart', bars },
  ];
}

const page = (heading, blocks) => [{ type: 'newPage' }, ...section(heading), ...blocks];

/** The long paper: a summary, then a page for every service and every cost centre. */
export function budgetBook() {
  const services = Object.entries(SERVICES).map(([name, spendingByCentre]) => {
    const centres = Object.entries(spendingByCentre).map(([centre, spending]) => ({
      name: centre,
      rows: linesOf(centre, spending),
    }));
    return { name, centres, rows: summarise(centres) };
  });
  return {
    title: BUDGET_TITLE,
    blocks: [
      ...section('Summary', BUDGET_INTRODUCTION),
      ...figures('Service', summarise(services)),
      ...services.flatMap(({ name, centres, rows }) => [
        ...page(name, figures('Cost centre', rows)),
        ...centres.flatMap((centre) =>
          page(`${name}: ${centre.name}`, figures('Spending and income', centre.rows)),
        ),
      ]),
    ],
  };
}

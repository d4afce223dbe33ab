const wholePounds = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
  currencySign: 'accounting',
  maximumFractionDigits: 0,
});

/** Adds up rows of the form `[label, amount, amount, …]`, column by column. */
export function totalsOf(rows) {
  return rows[0].slice(1).map((_, index) => rows.reduce((sum, row) => sum + row[index + 1], 0));
}

/** A table of such rows, with their total at the foot. */
export function moneyTable(columns, rows) {
  const inPounds = ([label, ...amounts]) => [label, ...amounts.map(wholePounds.format)];
  return {
    type: 'table',
    columns,
    rows: rows.map(inPounds),
    total: inPounds(['Total', ...totalsOf(rows)]),
  };
}

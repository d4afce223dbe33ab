import escapeHtml from 'escape-html';

const CENTS_PER_EURO = 100;

const TEXTS = {
  en: {
    locale: 'en-GB',
    title: 'Allowance statement',
    date: 'Date',
    description: 'Description',
    amount: 'Amount',
    total: 'Total',
    empty: 'No allowances have been recorded for you yet.',
  },
  de: {
    locale: 'de-DE',
    title: 'Sitzungsgeldabrechnung',
    date: 'Datum',
    description: 'Anlass',
    amount: 'Betrag',
    total: 'Summe',
    empty: 'Für Sie wurde noch kein Sitzungsgeld erfasst.',
  },
};

/** The first is the fallback. */
export const LANGUAGES = Object.keys(TEXTS);

const STYLE = `
  body { margin: 0; background: #f8fafc; color: #0f172a; font: 1.125rem/1.5 system-ui, sans-serif; }
  main { max-width: 46rem; margin: 0 auto; padding: 1.5rem 1rem; }
  h1 { margin: 0; font-size: 1.5rem; }
  h1, p, .description { overflow-wrap: anywhere; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
  p, thead { color: #475569; }
  p { margin: 0.25rem 0 1rem; }
  .card { overflow-x: auto; background: #fff; border: 1px solid #e2e8f0; border-radius: 16px; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 0.75rem 1rem; text-align: left; vertical-align: top; white-space: nowrap; }
  tbody tr, tfoot tr { border-top: 1px solid #e2e8f0; }
  tfoot { font-weight: bold; }
  .description { width: 100%; min-width: 7rem; white-space: normal; hyphens: auto; }
  .amount { text-align: right; }
  @media (max-width: 30rem) { body { font-size: 1rem; } th, td { padding: 0.75rem 0.5rem; } }
`;

function formatsFor(locale) {
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const euros = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  return {
    date: (date) => dates.format(new Date(date)),
    amount: (cents) => euros.format(cents / CENTS_PER_EURO),
  };
}

const renderLine = ({ date, description, amountCents }, format) => `
  <tr>
    <td>${format.date(date)}</td>
    <td class="description">${escapeHtml(description)}</td>
    <td class="amount">${format.amount(amountCents)}</td>
  </tr>`;

function renderYear(year, lines, texts, format) {
  const total = lines.reduce((sum, line) => sum + line.amountCents, 0);
  return `
    <h2>${year}</h2>
    <div class="card"><table>
      <thead><tr>
        <th scope="col">${texts.date}</th>
        <th scope="col">${texts.description}</th>
        <th scope="col" class="amount">${texts.amount}</th>
      </tr></thead>
      <tbody>${lines.map((line) => renderLine(line, format)).join('')}</tbody>
      <tfoot><tr>
        <th scope="row" colspan="2">${texts.total} ${year}</th>
        <td class="amount">${format.amount(total)}</td>
      </tr></tfoot>
    </table></div>`;
}

/** A member's allowances by year, newest first. */
export function renderAllowancePage({ name, allowances, language }) {
  const texts = TEXTS[language];
  const format = formatsFor(texts.locale);
  const yearOf = (line) => new Date(line.date).getUTCFullYear();
  const lines = allowances.toSorted((one, other) => other.date.localeCompare(one.date));
  const linesIn = (year) => lines.filter((line) => yearOf(line) === year);
  const years = [...new Set(lines.map(yearOf))];
  const tables = years.map((year) => renderYear(year, linesIn(year), texts, format));

  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${texts.title}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <h1>${texts.title}</h1>
      <p>${escapeHtml(name)}</p>
      ${tables.join('') || `<p>${texts.empty}</p>`}
    </main>
  </body>
</html>`;
}

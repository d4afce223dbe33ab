import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

const NO_BREAK_SPACE = '\u00A0';
const BYTE_UNITS = [
  { size: 1e9, name: 'GB', decimals: 1 },
  { size: 1e6, name: 'MB', decimals: 1 },
  { size: 1e3, name: 'kB', decimals: 0 },
];

function localeOf(language) {
  if (language.startsWith('de')) return de;
  return language === 'en-US' ? enUS : enGB;
}

/** Dates and sizes as the member reads them. A time is given as ISO text or in milliseconds. */
export function createFormats(language) {
  const locale = localeOf(language);
  const as = (pattern) => (time) =>
    format(typeof time === 'string' ? parseISO(time) : time, pattern, { locale });

  return {
    date: as('PP'),
    longDate: as('PPPP'),
    dateTime: as('PP, p'),
    time: as('p'),
    day: as('d'),
    weekday: as('EEEE'),
    shortMonth: as('LLL'),
    month: as('LLLL y'),

    bytes(count) {
      const unit = BYTE_UNITS.find(({ size }) => count >= size) ?? BYTE_UNITS.at(-1);
      const figure = (count / unit.size).toLocaleString(locale.code, {
        maximumFractionDigits: unit.decimals,
      });
      return `${figure}${NO_BREAK_SPACE}${unit.name}`;
    },
  };
}

/** One line of details, from those that are there. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

// What each field of council.json takes. A message completes a sentence that starts with the field.
import { TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { normalizeUsername } from '@margenda/shared/usernames.js';
import { OLDEST_SUPPORTED_SERVER } from '@margenda/shared/versions.js';
import { z } from 'zod';
import { MAX_ID_LENGTH } from '../../rules/council.js';

const MAX_TITLE_LENGTH = 10_000;
const MAX_TEXT_LENGTH = 1_000_000;
const LONGEST_QUOTE = 60;

/** A message that shows what to write, and what was written. */
const mustBe = (wanted) => ({
  error: ({ input }) =>
    input === undefined
      ? `is missing; it must be ${wanted}`
      : `must be ${wanted}, not ${JSON.stringify(input).slice(0, LONGEST_QUOTE)}`,
});

const ifText = (change, schema) =>
  z.preprocess((value) => (typeof value === 'string' ? change(value.trim()) : value), schema);

/** A field that is left out, null or blank takes the fallback. */
const optional = (schema, fallback = null) =>
  ifText((value) => value || null, schema.nullish()).transform((value) => value ?? fallback);

const text = (maxLength) =>
  ifText(
    (value) => value.toWellFormed().normalize().replaceAll('\r\n', '\n'),
    z
      .string(mustBe('text in quotes'))
      .min(1, 'is empty')
      .refine(
        (value) => value.length <= maxLength || [...value].length <= maxLength,
        `is longer than ${maxLength.toLocaleString('en')} characters`,
      ),
  );

const id = text(MAX_ID_LENGTH);
// These ids stand in the path of a call, where one or two dots would mean a folder.
const idInPath = id.refine(
  (value) => value !== '.' && value !== '..',
  'cannot be "." or "..", which no web address can hold',
);
const title = text(MAX_TITLE_LENGTH);
const longText = text(MAX_TEXT_LENGTH);
const username = id.transform(normalizeUsername);
const yesOrNo = z.boolean(mustBe('true or false, without quotes'));

// Without quotes 4.10 would become 4.1, so only whole numbers can do without them.
const label = z.preprocess((value) => (Number.isInteger(value) ? String(value) : value), title);

function oneOf(choices) {
  const fold = (value) => value.toLowerCase().replace(/[\s_-]/g, '');
  return ifText(
    (value) => choices.find((choice) => fold(choice) === fold(value)) ?? value,
    z.enum(choices, mustBe(`one of ${choices.join(', ')}`)),
  );
}

export const listOf = (schema) => z.array(schema, mustBe('a list in [ ]'));
const setOf = (schema) => listOf(schema).transform((values) => [...new Set(values)]);

/** Rewrites 3.2.2027 and 2027/02/03. Not 3/2/2027, which is March to an American. */
function toIsoDay(value) {
  const iso = (year, month, day) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return value
    .replace(/^(\d\d?)\.(\d\d?)\.(\d{4})/, (_, day, month, year) => iso(year, month, day))
    .replace(/^(\d{4})[/-](\d\d?)[/-](\d\d?)/, (_, year, month, day) => iso(year, month, day));
}

const plausibleYear = z.string().regex(/^(19|2\d)/, mustBe('in the years 1900 to 2999'));
export const date = ifText(
  toIsoDay,
  z.iso.date(mustBe('a date such as "2027-02-03"')).pipe(plausibleYear),
);

const AN_INSTANT = 'a time with its offset from UTC, such as "2027-02-03T17:00:00+01:00"';
const instant = ifText(
  (value) =>
    toIsoDay(value)
      .toUpperCase()
      .replace(' ', 'T')
      .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
      .replace(/(T.*[+-]\d\d)(\d\d)$/, '$1:$2'),
  z.iso.datetime({ offset: true, ...mustBe(AN_INSTANT) }).pipe(plausibleYear),
).transform((value) => new Date(value).toISOString());

const cents = ifText(
  (value) => (/^-?\d+$/.test(value) ? Number(value) : value),
  z.int32(mustBe('a whole number of cents, such as 4500')),
);

const isOwnPath = (url) => /^\/(?![/\\])\S*$/.test(url);
const isWebAddress = (url) => /^https?:\/\//i.test(url) && URL.canParse(url);
const address = title.refine(
  (url) => isOwnPath(url) || isWebAddress(url),
  mustBe('an address that starts with "https://", or a path such as "/online/allowance"'),
);

const version = id.refine(
  (value) => /^\d+(\.\d+){0,2}$/.test(value),
  mustBe('a version such as "1.0.0"'),
);

const deliberation = z.strictObject(
  { bodyName: title, date: optional(date), result: optional(longText) },
  mustBe('a record with only bodyName, date and result'),
);

export const WITHDRAWN = optional(yesOrNo, false);

const documentFields = {
  id: idInPath,
  title,
  kind: optional(oneOf(['agenda', 'draft', 'attachment', 'minutes', 'decision', 'other']), 'other'),
  isPublic: optional(yesOrNo),
};

/** The fields of each type of record, without the lists of items and documents. */
export const FOLDER_FIELDS = {
  council: {},
  group: { id, name: title },
  body: { id, name: title },
  member: { username, name: title, groupId: optional(id), bodyIds: optional(setOf(id), []) },
  draft: {
    id,
    reference: optional(label),
    title,
    deliberations: optional(listOf(deliberation), []),
  },
  meeting: {
    id,
    bodyId: id,
    title,
    status: optional(oneOf(['planned', 'held', 'cancelled']), 'planned'),
    start: instant,
    end: optional(instant),
    location: optional(title),
  },
  item: {
    id,
    number: optional(label),
    title,
    isPublic: yesOrNo,
    draftId: optional(id),
    decisionText: optional(longText),
  },
  document: { ...documentFields, file: title },
  news: { id, title, body: optional(longText), publishedAt: instant },
  decision: {
    id,
    meetingId: id,
    decisionText: longText,
    status: optional(oneOf(['open', 'inProgress', 'done']), 'open'),
    dueDate: optional(date),
    isPublic: yesOrNo,
  },
  task: {
    id: idInPath,
    type: oneOf(Object.keys(TASK_RESPONSES)),
    title,
    documentId: id,
    deadline: instant,
    usernames: setOf(username),
  },
  link: {
    id,
    label: title,
    url: address,
    minServerVersion: optional(version, OLDEST_SUPPORTED_SERVER),
  },
  allowance: {
    id,
    username,
    date,
    description: title,
    amountCents: cents,
  },
};

/** The same for records whose files are already stored. */
export const STORED_FIELDS = {
  ...FOLDER_FIELDS,
  document: { ...documentFields, checksum: z.hash('sha256', mustBe('a SHA-256 checksum')) },
};

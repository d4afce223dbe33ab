// The parts of OParl 1.0 and 1.1 objects that the import uses. Systems bend the standard, so only
// `id` is required: a field that is missing or makes no sense reads as null or as an empty list.
import { z } from 'zod';
import { keyOf } from './ids.js';

const MAX_LINE_LENGTH = 5000;
const MAX_TEXT_LENGTH = 200_000;
// Control characters other than white space, and soft hyphens.
const INVISIBLE = /[^\P{Cc}\s]|\u00ad/gu;

const orNull = (schema) => schema.nullable().catch(null);

const cleanText = (tidy, maxLength) =>
  orNull(
    z.union([z.string(), z.number()]).transform((value) => {
      const visible = String(value).normalize().replace(INVISIBLE, '');
      return tidy(visible).trim().slice(0, maxLength) || null;
    }),
  );

const line = cleanText((value) => value.replace(/\s+/g, ' '), MAX_LINE_LENGTH);
const text = cleanText((value) => value.replace(/\r\n?/g, '\n'), MAX_TEXT_LENGTH);
const flag = orNull(z.union([z.boolean(), z.stringbool()]));
const url = z.string().trim().min(1);
const instant = orNull(z.iso.datetime({ offset: true }).regex(/^(19|20)/));

const object = (fields) =>
  z
    .object({ id: url, deleted: flag, ...fields })
    .transform((value) => ({ ...value, key: keyOf(value.id) }));

/** An embedded object may come as its address, and a reference as the whole object. */
const embedded = (fields) =>
  z.preprocess((value) => (typeof value === 'string' ? { id: value } : value), object(fields));

/** Also reads one object that stands where a list belongs. */
const listOf = (schema) =>
  z
    .preprocess((value) => [value ?? []].flat(), z.array(orNull(schema)))
    .transform((values) => values.filter((value) => value && !value.deleted));

const reference = embedded({});

const files = listOf(
  embedded({
    name: line,
    fileName: line,
    accessUrl: orNull(url),
    downloadUrl: orNull(url),
    date: line,
    modified: line,
    size: line,
    sha1Checksum: line,
    sha512Checksum: line,
  }),
);

export const BODY = object({
  name: line,
  organization: orNull(url),
  meeting: orNull(url),
  paper: orNull(url),
});

export const ORGANIZATION = object({ name: line, shortName: line });

const agendaItem = embedded({
  number: line,
  name: line,
  public: flag,
  consultation: orNull(reference),
  result: text,
  resolutionText: text,
  resolutionFile: files,
  auxiliaryFile: files,
});

export const MEETING = object({
  name: line,
  start: instant,
  end: instant,
  cancelled: flag,
  meetingState: line,
  modified: line,
  location: orNull(
    z.object({ description: line, room: line, streetAddress: line, locality: line }),
  ),
  organization: listOf(reference),
  agendaItem: listOf(agendaItem),
  invitation: files,
  resultsProtocol: files,
  verbatimProtocol: files,
  auxiliaryFile: files,
});

const consultation = embedded({
  agendaItem: orNull(reference),
  meeting: orNull(reference),
  organization: listOf(reference),
});

export const PAPER = object({
  name: line,
  reference: line,
  paperType: line,
  date: line,
  created: instant,
  modified: line,
  mainFile: files,
  auxiliaryFile: files,
  consultation: listOf(consultation),
});

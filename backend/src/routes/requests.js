// What the server accepts in bodies, queries and paths.
import { MAX_NOTE_LENGTH, MAX_QUOTE_LENGTH, NOTE_TYPES } from '@margenda/shared/notes.js';
import { MAX_COMMENT_LENGTH, TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { z } from 'zod';
import { invalidRequest } from '../errors.js';
import { MAX_ID_LENGTH } from '../rules/council.js';
import { parseCursor } from '../rules/cursor.js';
import { MAX_PASSWORD_LENGTH } from '../services/password.service.js';

const MAX_COLOR_LENGTH = 32;
const MAX_PUSH_TOKEN_LENGTH = 4096;

/** Counts characters as people do, so an emoji is one. */
const text = (maximum) =>
  z.string().refine((value) => [...value].length <= maximum, `At most ${maximum} characters`);

const checksum = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lower-case hex');
const instant = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'Expected an ISO 8601 time with its offset',
  )
  .transform((time) => new Date(time).toISOString())
  // No tablet takes a page of changes with such a time, so one note would stop its group's sync.
  .refine((time) => /^\d{4}-/.test(time), 'Expected a year of four digits in UTC');
const fraction = z.number().min(0).max(1);
const orNull = (schema) => schema.nullable().default(null);
const cursor = z.string().default('').transform(parseCursor);

export const loginBody = z.object({
  username: z.string().trim().pipe(text(MAX_ID_LENGTH)),
  password: text(MAX_PASSWORD_LENGTH),
});

export const syncQuery = z.object({
  cursor,
  from: z.preprocess((date) => date || undefined, z.iso.date().optional()),
});

export const pushQuery = z.object({ cursor });

export const pushTokenBody = z.object({ token: text(MAX_PUSH_TOKEN_LENGTH).min(1) });

export const notePath = z.object({ id: z.guid('Expected a UUID') });

export const noteBody = z.object({
  documentId: text(MAX_ID_LENGTH),
  documentChecksum: checksum,
  page: z.int().min(1),
  type: z.enum(NOTE_TYPES),
  rect: orNull(z.object({ x: fraction, y: fraction, w: fraction, h: fraction })),
  quote: orNull(text(MAX_QUOTE_LENGTH)),
  color: text(MAX_COLOR_LENGTH),
  text: text(MAX_NOTE_LENGTH),
  shared: z.boolean(),
  sharedAt: orNull(instant),
  deleted: z.boolean(),
  conflict: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
  edits: z.record(text(MAX_ID_LENGTH), z.int().min(0)),
});

/** The comment as the database will give it back, so that a repeated answer equals the first. */
const asStored = (comment) => comment?.trim().toWellFormed() || null;

export const answerBody = z.object({
  response: z.enum(Object.values(TASK_RESPONSES).flat()),
  comment: orNull(text(MAX_COMMENT_LENGTH)).transform(asStored),
  documentChecksum: checksum.nullable(),
});

/** The cleaned input, or a 400 that names each field that does not fit. */
export function parseRequest(schema, input) {
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) return data;
  const problems = error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw invalidRequest(problems.join('; '));
}

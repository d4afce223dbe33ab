import { z } from 'zod';
import { idFieldOf } from '../../rules/council.js';
import { listsIn, nameOf, problemWith } from './entries.js';
import { listOf, WITHDRAWN } from './fields.js';

const RECORDS = listOf(z.unknown()).nullish();

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** As in `deliberations[0].date`. */
const pathOf = (field, issue) =>
  field + issue.path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${step}`)).join('');

/**
 * Checks and tidies every field of a council.json against `fieldsByType`. A bad field becomes
 * undefined and its record is kept, so that the later checks report their problems in the same run.
 */
export function parsePublication(input, fieldsByType) {
  const problems = [];

  function parseField(schema, written, field, name) {
    const { data, error } = schema.safeParse(written[field]);
    for (const issue of error?.issues ?? []) {
      problems.push(problemWith(name, pathOf(field, issue), issue.message));
    }
    return data;
  }

  function checkKeys(type, written, name) {
    const known = [...Object.keys(fieldsByType[type]), ...listsIn(type).map(([list]) => list)];
    for (const key of Object.keys(written).filter((key) => !known.includes(key))) {
      const message = `is an unknown key; the keys here are ${known.join(', ')}`;
      problems.push(problemWith(name, JSON.stringify(key), message));
    }
  }

  function parseContent(type, written, name) {
    const record = {};
    for (const [field, schema] of Object.entries(fieldsByType[type])) {
      record[field] = parseField(schema, written, field, name);
    }
    for (const [list, innerType] of listsIn(type)) {
      record[list] = (parseField(RECORDS, written, list, name) ?? [])
        .map((inner, index) => parseRecord(innerType, inner, `${list}[${index}] of ${name}`))
        .filter((inner) => inner[idFieldOf(innerType)] !== undefined);
    }
    return record;
  }

  function parseRecord(type, written, place) {
    if (!isRecord(written)) {
      problems.push(`${place}: must be a record in { }`);
      return {};
    }
    const idField = idFieldOf(type);
    const idSchema = fieldsByType[type][idField];
    const { data: id } = idSchema.safeParse(written[idField]);
    const name = id === undefined ? place : nameOf(type, id);

    const { withdrawn, ...content } = written;
    checkKeys(type, content, name);
    // A clerk withdraws a record by adding one key, and may have deleted its files already.
    return parseField(WITHDRAWN, written, 'withdrawn', name)
      ? { [idField]: parseField(idSchema, written, idField, name), withdrawn }
      : parseContent(type, content, name);
  }

  if (!isRecord(input)) problems.push('council.json: must be one record in { }');
  const lists = isRecord(input) ? input : {};
  checkKeys('council', lists, 'council.json');
  return { publication: parseContent('council', lists, 'council.json'), problems };
}

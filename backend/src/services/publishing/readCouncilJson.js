import { readFile, stat } from 'node:fs/promises';
import { getNodeValue, parseTree, printParseErrorCode, visit } from 'jsonc-parser';
import { MEGABYTE } from '../pdf/limits.js';
import { PublicationRefused } from './PublicationRefused.js';

const MAX_MEGABYTES = 100;
const DIALECT = { allowTrailingComma: true };

const BACKSLASH = 'a backslash must be written twice (\\\\) or as /';
const SYNTAX_ERRORS = {
  CloseBraceExpected: 'a } is missing',
  CloseBracketExpected: 'a ] is missing',
  ColonExpected: 'a colon is missing',
  CommaExpected: 'a comma is missing',
  InvalidCharacter: 'a tab inside quotes must be written as \\t',
  InvalidEscapeCharacter: BACKSLASH,
  InvalidUnicode: BACKSLASH,
  InvalidSymbol: 'keys and texts need straight double quotes (")',
  UnexpectedEndOfString: 'the closing quote is missing',
  ValueExpected: 'a value is missing',
};

const refusal = (message) => new PublicationRefused([`council.json: ${message}`]);

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('is not in UTF-8; save it again with that encoding');
  }
}

/** Of a key written twice JSON keeps the last, which could turn `isPublic` from false to true. */
function checkSyntax(text) {
  const repeatedKeys = [];
  const openRecords = [];
  const visitor = {
    onObjectBegin: () => openRecords.push(new Set()),
    onObjectEnd: () => openRecords.pop(),
    onObjectProperty(key, _offset, _length, line) {
      const keys = openRecords.at(-1);
      if (keys.has(key)) {
        repeatedKeys.push(`council.json: line ${line + 1} repeats the key ${JSON.stringify(key)}`);
      }
      keys.add(key);
    },
    // Later syntax errors mostly follow from the first.
    onError(code, _offset, _length, line, column) {
      const cause = SYNTAX_ERRORS[printParseErrorCode(code)] ?? 'this does not belong here';
      throw refusal(`is not valid JSON at line ${line + 1}, column ${column + 1}: ${cause}`);
    },
  };
  try {
    visit(text, visitor, DIALECT);
  } catch (error) {
    throw error instanceof RangeError ? refusal('is nested too deeply') : error;
  }
  return repeatedKeys;
}

export async function readCouncilJson(path) {
  const { size } = await stat(path);
  if (size > MAX_MEGABYTES * MEGABYTE) throw refusal(`is over the limit of ${MAX_MEGABYTES} MB`);

  const text = decode(await readFile(path));
  const problems = checkSyntax(text);
  return { input: getNodeValue(parseTree(text, [], DIALECT)), problems };
}

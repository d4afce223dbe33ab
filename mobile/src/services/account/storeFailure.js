// Android garbles SQLite's error numbers, so the cause is told by its wording.
const CAUSES = [
  { wording: /not a database|malformed/, code: 'store_damaged' },
  { wording: /disk is full/, code: 'store_full' },
  { wording: /newer version/, code: 'store_too_new' },
];

/** Why the store cannot be opened, as a plain `{ code, message }` for the screen. */
export function describeStoreFailure({ code = null, message }) {
  return { code: CAUSES.find(({ wording }) => wording.test(message))?.code ?? code, message };
}

/** By how many characters a text is too long. An emoji counts as one, as on the server. */
export const excessOver = (limit, text) => [...text].length - limit;

/**
 * Replaces what a paste can hold and the database would not give back: iOS cuts a text at U+0000,
 * and half an emoji is garbled.
 */
export const storable = (text) => text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');

import { v4 } from 'uuid';

const UUID_BYTES = 16;

/** The tablet's JavaScript has no randomness of its own that uuid could use. */
export const newId = (crypto) => v4({ random: crypto.randomBytes(UUID_BYTES) });

import { bigint, char, customType, varbinary } from 'drizzle-orm/mysql-core';

const MAX_ID_BYTES = 255 * 4;

/** Compared byte for byte. A text column would take `aB`, `äb` and `ab ` for the same id. */
export const id = () => varbinary({ length: MAX_ID_BYTES });

export const sha256Hex = () => char({ length: 64 });

export const changeNumber = () => bigint({ mode: 'number' });

// The character set is named, because not every server defaults to one that holds all of Unicode.
export const unicodeText = customType({ dataType: () => 'mediumtext character set utf8mb4' });

/** Kept as text, since MySQL's own JSON type reorders keys and MariaDB has none. */
export const json = customType({
  dataType: () => 'longtext character set utf8mb4',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text) => JSON.parse(text),
});

/** An ISO 8601 text in JavaScript, and UTC in the database whatever its time zone. */
export const instant = customType({
  dataType: () => 'datetime(3)',
  toDriver: (isoText) => isoText.replace('T', ' ').replace('Z', ''),
  fromDriver: (text) => new Date(`${text.replace(' ', 'T')}Z`).toISOString(),
});

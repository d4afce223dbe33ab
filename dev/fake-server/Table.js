const has = (fields) => (row) => Object.keys(fields).every((name) => row[name] === fields[name]);

/** An array of rows with a key. A change makes a new array, so an old one serves as a backup. */
export class Table {
  rows = [];

  constructor(...keyFields) {
    this.keyOf = (row) => JSON.stringify(keyFields.map((name) => row[name]));
  }

  find(fields) {
    return this.rows.find(has(fields));
  }

  filter(fields) {
    return this.rows.filter(has(fields));
  }

  /** Adds the rows, or replaces those with the same key. */
  save(rows) {
    const all = [...this.rows, ...structuredClone(rows)];
    this.rows = [...new Map(all.map((row) => [this.keyOf(row), row])).values()];
  }

  remove(fields) {
    this.removeWhere(has(fields));
  }

  removeWhere(matches) {
    this.rows = this.rows.filter((row) => !matches(row));
  }
}

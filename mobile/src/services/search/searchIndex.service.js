import { insertRows } from '../../db/batches.js';

export function createSearchIndex({ db }) {
  return {
    addFile: (checksum, pages) =>
      db.write(
        insertRows,
        pages.map((page, index) => [checksum, index + 1, page.text, JSON.stringify(page.lines)]),
        (values) => `INSERT OR REPLACE INTO pages VALUES ${values}`,
      ),
    tidy: () =>
      db.write((sql) =>
        sql.run('DELETE FROM pages WHERE checksum NOT IN (SELECT checksum FROM files)'),
      ),
  };
}

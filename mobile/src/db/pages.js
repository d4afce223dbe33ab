/** The text of one stored page with its line boxes, or null. A scan has neither. */
export async function readPage(sql, checksum, page) {
  const row = await sql.get('SELECT text, lines FROM pages WHERE checksum = ? AND page = ?', [
    checksum,
    page,
  ]);
  return row && { text: row.text, lines: JSON.parse(row.lines) };
}

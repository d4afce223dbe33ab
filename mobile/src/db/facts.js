// Single values that belong to the store as a whole, such as the account and the settings.

export async function readFact(sql, name) {
  const row = await sql.get('SELECT value FROM facts WHERE name = ?', [name]);
  return row && JSON.parse(row.value);
}

export async function writeFact(sql, name, value) {
  await sql.run('INSERT OR REPLACE INTO facts (name, value) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}

/** Changes some fields of a fact that is an object, and keeps the others. */
export async function amendFact(sql, name, changes) {
  await writeFact(sql, name, { ...(await readFact(sql, name)), ...changes });
}

// Lock names are shared by all databases of a server, and limited to 64 characters.
const LOCK_NAME = "sha2(concat('publishing:', database()), 256)";
const WAIT_SECONDS = 5;

async function tryToLock(connection, seconds) {
  const [[{ isLocked }]] = await connection.query(`select get_lock(${LOCK_NAME}, ?) as isLocked`, [
    seconds,
  ]);
  return isLocked === 1;
}

/** Lets one publisher work at a time. The lock ends with its connection, so a kill frees it. */
export async function withPublishingLock(pool, work, { onWait } = {}) {
  const connection = await pool.getConnection();
  try {
    let isLocked = await tryToLock(connection, 0);
    if (!isLocked) onWait?.();
    while (!isLocked) isLocked = await tryToLock(connection, WAIT_SECONDS);
    const result = await work();
    await connection.query(`do release_lock(${LOCK_NAME})`);
    return result;
  } finally {
    connection.destroy();
  }
}

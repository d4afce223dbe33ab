/** Those still to be carried out, the most urgent first, and then the done ones, the latest first. */
export function listDecisions(sql) {
  return sql.all(
    `SELECT *, coalesce(meetingId IN (SELECT id FROM meetings), 0) AS hasMeeting FROM decisions
     ORDER BY status = 'done', iif(status = 'done', NULL, dueDate) NULLS LAST, meetingStart DESC`,
  );
}

import { listLinks } from './links.js';
import { countHiddenMeetings, listUpcomingMeetings } from './meetingLists.js';
import { countNewDocuments } from './newDocuments.js';
import { listTasks } from './taskLists.js';

const NEXT_MEETINGS = 5;

export async function readHome(sql, meetingWindow) {
  const counts = await sql.get(
    `SELECT (SELECT count(*) FROM news) AS newsCount,
       (SELECT count(*) FROM decisions WHERE status <> 'done') AS openDecisionCount`,
  );
  return {
    ...counts,
    meetings: await listUpcomingMeetings(sql, meetingWindow, NEXT_MEETINGS),
    hiddenMeetingCount: await countHiddenMeetings(sql, meetingWindow.today, meetingWindow.to),
    newDocuments: await countNewDocuments(sql, meetingWindow),
    tasks: await listTasks(sql),
    links: await listLinks(sql),
  };
}

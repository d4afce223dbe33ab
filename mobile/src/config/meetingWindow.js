import { addMonths } from 'date-fns/addMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

/** Meetings that started before this instant are not kept. */
export function retentionStart(retentionMonths, now) {
  return startOfDay(subMonths(now, retentionMonths)).toISOString();
}

/**
 * The instants between which meetings are listed, and the start of today.
 * The past is counted from the last sync, so that a tablet clock that runs ahead hides nothing.
 */
export function meetingWindow({ retentionMonths, futureMonths }, { now, lastSyncedAt }) {
  return {
    from: retentionStart(retentionMonths, lastSyncedAt ?? now),
    today: startOfDay(now).toISOString(),
    to: endOfDay(addMonths(now, futureMonths)).toISOString(),
  };
}

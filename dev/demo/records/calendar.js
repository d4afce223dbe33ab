import { addWeeks, lightFormat, parse } from 'date-fns';
import { BODIES, CANCELLED_MEETING_ID } from '../content/bodies.js';
import { MEMBERS } from '../content/town.js';

const ORDINAL_ENDINGS = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

/** A weekday and a local time in the week that lies `week` weeks from today's. */
export function timeInWeek(today, { week, weekday = 'Friday', time = '12:00' }) {
  return parse(`${weekday} ${time}`, 'iiii HH:mm', addWeeks(today, week));
}

export const dayOf = (date) => lightFormat(date, 'yyyy-MM-dd');

function statusOf(id, week) {
  if (id === CANCELLED_MEETING_ID) return 'cancelled';
  return week < 0 ? 'held' : 'planned';
}

/** Every meeting of every body, by id, before it has an agenda. */
export function scheduleMeetings(today) {
  const meetings = BODIES.flatMap((body) =>
    body.weeks.map((week, index) => {
      const number = body.firstNumber + index;
      const id = `${body.id}-${number}`;
      return {
        id,
        body,
        members: MEMBERS.filter((member) => member.bodyIds.includes(body.id)),
        title: `${body.name}, ${number}${ORDINAL_ENDINGS[ordinalRules.select(number)]} meeting`,
        start: timeInWeek(today, { ...body, week }),
        status: statusOf(id, week),
      };
    }),
  );
  return new Map(meetings.map((meeting) => [meeting.id, meeting]));
}

const unknown = (owner, type, reference) => `${owner.id} names the unknown ${type} ${reference.id}`;

function danglingInMeeting(meeting, organizations) {
  return [
    ...meeting.organization
      .slice(0, 1)
      .filter(({ key }) => !organizations.has(key))
      .map((reference) => unknown(meeting, 'organization', reference)),
    ...meeting.items
      .filter((item) => item.consultation && item.papers.length === 0)
      .map((item) => unknown(item, 'consultation', item.consultation)),
    ...meeting.items.filter((item) => !item.name).map((item) => `${item.id} has no name`),
  ];
}

function danglingInPaper(paper, meetings) {
  return paper.steps.flatMap(({ item, agendaItem, meeting }) => {
    if (item) return [];
    if (agendaItem) return unknown(paper, 'agenda item', agendaItem);
    return meeting && !meetings.has(meeting.key) ? unknown(paper, 'meeting', meeting) : [];
  });
}

/** A line for each reference of the wanted meetings and papers that leads nowhere. */
export function findDanglingReferences(wanted, { organizations, meetings }) {
  return [
    ...wanted.meetings.flatMap((meeting) => danglingInMeeting(meeting, organizations)),
    ...wanted.papers.flatMap((paper) => danglingInPaper(paper, meetings)),
  ];
}

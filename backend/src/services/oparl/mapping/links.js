import { groupBy } from '@margenda/shared/groupBy.js';
import { publicityOfItems } from './publicity.js';

const liveByKey = ({ objects }) =>
  new Map(objects.filter(({ deleted }) => !deleted).map((object) => [object.key, object]));

const groupKeyed = (values, keyOf) => groupBy(values.filter(keyOf), keyOf);

function withItems(meeting) {
  const publicity = publicityOfItems(meeting);
  const items = meeting.agendaItem.map((item, index) => ({
    ...item,
    isPublic: publicity[index],
    meetingKey: meeting.key,
    papers: [],
  }));
  return { ...meeting, items };
}

/**
 * Joins a council's lists into maps by key. A meeting gains `items`, each with its `papers`; a
 * paper gains `steps`, each a consultation with its `item` if that is known. Some systems link only
 * from the item and others only from the consultation, so both directions count.
 */
export function linkObjects(lists) {
  const meetings = liveByKey({ objects: lists.meetings.objects.map(withItems) });
  const items = [...meetings.values()].flatMap((meeting) => meeting.items);
  const itemsByKey = groupKeyed(items, (item) => item.key);
  const itemsByConsultation = groupKeyed(items, (item) => item.consultation?.key);

  function stepsOf(consultation) {
    const linked = [
      ...(itemsByKey.get(consultation.agendaItem?.key) ?? []),
      ...(itemsByConsultation.get(consultation.key) ?? []),
    ];
    return linked.length > 0 ? linked.map((item) => ({ ...consultation, item })) : [consultation];
  }

  function withSteps(paper) {
    // A consultation's id can repeat within its paper, so steps are told apart by their item.
    const steps = paper.consultation.flatMap(stepsOf);
    return {
      ...paper,
      steps: [...new Map(steps.map((step) => [step.item ?? step, step])).values()],
    };
  }

  const papers = liveByKey({ objects: lists.papers.objects.map(withSteps) });
  for (const paper of papers.values()) {
    for (const { item } of paper.steps) item?.papers.push(paper);
  }
  return { organizations: liveByKey(lists.organizations), meetings, papers };
}

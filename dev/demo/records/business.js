import { CONFIDENTIAL_DRAFTS } from '../content/confidentialDrafts.js';
import { CURRENT_DRAFTS } from '../content/currentDrafts.js';
import { PAST_DRAFTS } from '../content/pastDrafts.js';

const sentenceList = new Intl.ListFormat('en-GB');

function complete(draft, isPublic) {
  const aims = draft.recommendations.map((recommendation) => `to ${recommendation}`);
  return {
    ...draft,
    isPublic,
    decidingMeetingId: Object.keys(draft.route).at(-1),
    resolution: `Resolved ${sentenceList.format(aims)}.`,
  };
}

/** Every draft, in the order that an agenda takes them: public business first. */
export const BUSINESS = [
  ...[...CURRENT_DRAFTS, ...PAST_DRAFTS].map((draft) => complete(draft, true)),
  ...CONFIDENTIAL_DRAFTS.map((draft) => complete(draft, false)),
];

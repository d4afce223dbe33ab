// The words that a heading has besides "öffentlich". "Bekanntgabe nichtöffentlich gefasster
// Beschlüsse" has others, and is an ordinary public item.
const HEADING_WORD =
  /^((sitzungs|tagesordnungs)?(teil|punkte)(e?s)?|sitzung|tagesordnung|beratung|beginn|der|des|top|[a-z]|[ivx]+)$/;

function wordsOf(name) {
  const folded = (name ?? '').toLowerCase().replaceAll('ö', 'oe');
  return (
    folded.replace(/nicht[\s\p{Pd}]*oeffentlich/gu, 'nichtoeffentlich').match(/\p{L}+/gu) ?? []
  );
}

const saysPublic = (word) => /^oeffentlich(e[nrs]?)?$/.test(word);
const saysNonPublic = (word) => /^(nichtoeffentlich|vertraulich)(e[nrs]?)?$/.test(word);

/** True or false for a heading that opens a public or non-public part, null for any other item. */
export function partOpenedBy(name) {
  const words = wordsOf(name).filter((word) => !HEADING_WORD.test(word));
  if (words.length !== 1) return null;
  if (saysNonPublic(words[0])) return false;
  return saysPublic(words[0]) ? true : null;
}

/**
 * Whether each item of a meeting is public. Where a heading and an item's flag disagree, the item
 * is non-public. With neither, it is public unless the meeting's name says only "nichtöffentlich".
 */
export function publicityOfItems({ name, agendaItem }) {
  const words = wordsOf(name);
  const isPublicMeeting = words.some(saysPublic) || !words.some(saysNonPublic);
  let isPublicPart = null;
  return agendaItem.map((item) => {
    isPublicPart = partOpenedBy(item.name) ?? isPublicPart;
    return isPublicPart !== false && (item.public ?? isPublicPart ?? isPublicMeeting);
  });
}

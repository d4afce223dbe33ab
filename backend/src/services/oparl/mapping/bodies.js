import { byId } from '../../../rules/council.js';
import { recordId } from './ids.js';

/** An organization that cannot be looked up keeps its earlier name, or takes that of a meeting. */
export function createBodyMapper({ organizations, meetings }, { source, councilName, published }) {
  const publishedBodies = byId(published.bodies);
  const meetingNames = new Map(
    [...meetings.values()].map(({ organization, name }) => [organization[0]?.key, name]),
  );
  const idOf = (reference) => recordId(source, 'body', reference?.key ?? '');

  function organizationNameOf(reference) {
    if (!reference) return null;
    const { name, shortName } = organizations.get(reference.key) ?? {};
    return (
      name ??
      shortName ??
      publishedBodies.get(idOf(reference))?.name ??
      meetingNames.get(reference.key)
    );
  }

  /** A joint meeting goes to its first organization, and one without any to the council itself. */
  const bodyOf = ({ organization: [reference] }) => ({
    id: idOf(reference),
    name: organizationNameOf(reference) ?? councilName,
  });

  return { organizationNameOf, bodyOf };
}

// An audience is a set of members with a name: everyone, one body, or one member.
// Whatever is published lists the audiences that may see it.

export const EVERYONE = 'everyone';
export const bodyAudience = (bodyId) => `body:${bodyId}`;
export const memberAudience = (username) => `member:${username}`;

export const audiencesOf = (member) => [
  EVERYONE,
  memberAudience(member.username),
  ...member.bodyIds.map(bodyAudience),
];

export const isFor = (thing, audiences) => thing.audiences.some((name) => audiences.includes(name));

/** `document` is missing once it has been withdrawn. */
export const maySee = (member, document) =>
  Boolean(document) && isFor(document, audiencesOf(member));

// Aldermere, its people and its papers are invented.

export const TOWN = {
  name: 'Aldermere Town Council',
  address: 'The Guildhall, Market Square, Aldermere',
};

export const OFFICERS = {
  clerk: 'Miriam Castellane, Town Clerk',
  finance: 'Owen Pritchard, Head of Finance',
  planning: 'Sunita Raval, Head of Planning and Transport',
  community: 'Joel Amankwah, Head of Community Services',
  estates: 'Freya Lindqvist, Estates Manager',
};

export const GROUPS = [
  { id: 'independents', name: 'Aldermere Independents' },
  { id: 'riverside', name: 'Riverside Alliance' },
];

const member = (username, name, groupId, committeeIds) => ({
  username,
  name,
  groupId,
  bodyIds: ['council', ...committeeIds],
});

/** The first member of a body chairs it. */
export const MEMBERS = [
  member('alan', 'Alan Whitcombe', 'riverside', ['finance']),
  member('beatrice', 'Beatrice Soames', 'independents', ['planning']),
  member('priya', 'Priya Nair', 'riverside', ['community']),
  member('ruth', 'Ruth Okafor', 'independents', ['finance', 'planning', 'community']),
  member('tom', 'Tom Hartley', 'independents', ['finance', 'planning', 'community']),
  member('dominik', 'Dominik Wolski', 'riverside', ['finance', 'planning']),
  member('eleanor', 'Eleanor Finch', 'independents', ['finance', 'community']),
  member('yusuf', 'Yusuf Demir', 'riverside', ['planning', 'community']),
];

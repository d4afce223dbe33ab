/** The OParl objects of an invented town, with addresses under `root`. Tests change them freely. */
export function inventTown(root) {
  const at = (path) => `${root}/${path}`;
  const modified = '2027-01-04T09:00:00+01:00';
  const file = (key, name, fields) => ({
    id: at(`files/${key}`),
    name,
    accessUrl: at(`download/${key}.pdf`),
    modified,
    ...fields,
  });
  const item = (key, name, fields) => ({ id: at(`items/${key}`), name, ...fields });

  const committeeMeeting = {
    id: at('meetings/1'),
    name: 'Bauausschuss (4. Sitzung)',
    start: '2026-12-08T18:00:00+01:00',
    organization: [at('organizations/2')],
    modified,
    agendaItem: [
      item(10, 'Radweg', {
        number: '1',
        consultation: at('consultations/1'),
        result: 'einstimmig empfohlen',
      }),
    ],
  };
  const councilMeeting = {
    id: at('meetings/2'),
    name: 'Rat (12. Sitzung)',
    start: '2027-02-03T17:00:00+01:00',
    organization: [at('organizations/1')],
    location: { description: 'Rathaus, großer Saal' },
    modified,
    invitation: file('einladung', 'Einladung'),
    agendaItem: [
      item(20, 'Einwohnerfragen', { number: '1' }),
      item(21, 'Radweg', { number: '2', consultation: at('consultations/2') }),
    ],
  };
  const paper = {
    id: at('papers/1'),
    name: 'Radweg zum Bahnhof',
    reference: '2026/114',
    date: '2026-11-20',
    modified,
    mainFile: file('vorlage', 'Beschlussvorlage'),
    auxiliaryFile: [file('plan', 'Lageplan')],
    consultation: [{ id: at('consultations/2') }, { id: at('consultations/1') }],
  };

  return {
    at,
    file,
    item,
    committeeMeeting,
    councilMeeting,
    paper,
    organizations: [
      { id: at('organizations/1'), name: 'Rat' },
      { id: at('organizations/2'), name: 'Bauausschuss' },
      { id: at('organizations/3'), name: 'Fraktion Bürgerliste' },
    ],
    meetings: [committeeMeeting, councilMeeting],
    papers: [paper],
  };
}

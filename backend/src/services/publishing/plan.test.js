import { councilOf } from '../../rules/council.js';
import { FOLDER_FIELDS } from './fields.js';
import { parsePublication } from './parsePublication.js';
import { CLERK, planPublication } from './plan.js';
import { summarize } from './summary.js';

const paper = (id, fields) => ({ id, title: id, file: `${id}.pdf`, ...fields });
const item = (id, fields) => ({ id, title: id, isPublic: true, ...fields });
const secretItem = (id, fields) => item(id, { isPublic: false, ...fields });
const withdrawn = (id) => ({ id, withdrawn: true });
const meeting = (id, items) => ({ id, bodyId: 'b', title: id, start: '2027-02-03T16:00Z', items });
const agenda = (...items) => ({ meetings: [meeting('m1', items)] });
const draftWith = (...documents) => ({ drafts: [{ id: 'd1', title: 'Sale', documents }] });

/** The plan for the last of these publications, after the others have been published. */
function planLast(...publications) {
  let plan = { council: councilOf([]), problems: [] };
  for (const council of [{ bodies: [{ id: 'b', name: 'Council' }] }, ...publications]) {
    expect(plan.problems).toEqual([]);
    const { publication } = parsePublication(council, FOLDER_FIELDS);
    plan = planPublication(plan.council, publication, {
      source: CLERK,
      now: 0,
      withdrawnByClerk: new Map(),
    });
  }
  return plan;
}

const expectProblem = (plan, text) =>
  expect(plan.problems).toEqual([expect.stringContaining(text)]);

describe('an agenda', () => {
  const published = agenda(item('i1', { documents: [paper('f1')] }), item('i2'));

  test('stays when a publication does not list its meeting', () => {
    const { after } = planLast(published, { meetings: [meeting('m2')] });
    expect(after.has('document "f1"')).toBe(true);
  });

  test('loses no item that is merely left out', () => {
    expectProblem(planLast(published, agenda(item('i2'))), 'items leaves out item "i1"');
  });

  test('loses no paper that is merely left out', () => {
    const plan = planLast(published, agenda(item('i1'), item('i2')));
    expectProblem(plan, 'item "i1": documents leaves out document "f1"');
  });

  test('loses a withdrawn item together with its papers', () => {
    const plan = planLast(published, agenda(withdrawn('i1'), item('i2')));
    expect(plan.problems).toEqual([]);
    expect(summarize(plan).withdrawn).toMatchObject([{ id: 'i1' }, { id: 'f1' }]);
  });

  test('can pass an item on to another meeting', () => {
    const [first, second] = published.meetings[0].items;
    const plan = planLast(published, {
      meetings: [meeting('m1', [second]), meeting('m2', [first])],
    });
    expect(plan.problems).toEqual([]);
    expect(plan.after.get('item "i1"').parent.id).toBe('m2');
  });

  test('does not lose an item because another meeting reuses its id', () => {
    const plan = planLast(published, { meetings: [meeting('m2', [item('i2')])] });
    expectProblem(plan, 'item "i2": id is used twice, in meeting "m1" and in meeting "m2"');
    expectProblem(plan, 'to move it, also list its old place');
  });

  test('cannot list one id twice', () => {
    expectProblem(planLast(agenda(item('i1'), withdrawn('i1'))), 'item "i1": id is used twice');
  });

  test('does not quietly keep a paper that is withdrawn in the wrong place', () => {
    expectProblem(planLast(published, draftWith(withdrawn('f1'))), 'it belongs to item "i1"');
  });
});

describe('a non-public paper', () => {
  const sale = secretItem('i1', { draftId: 'd1' });
  const openDebate = { meetings: [meeting('m2', [item('i2', { draftId: 'd1' })])] };
  const withPaper = (fields) => agenda(item('i1', { documents: [paper('f1', fields)] }));

  test('is not released because a public item names its draft later on', () => {
    const plan = planLast(draftWith(paper('f1')), agenda(sale), openDebate);
    expectProblem(plan, 'document "f1": isPublic is missing');
  });

  test('can stay non-public in a draft that a public item names too', () => {
    const plan = planLast(draftWith(paper('f1', { isPublic: false })), agenda(sale), openDebate);
    expect([plan.problems, summarize(plan).madePublic]).toEqual([[], []]);
  });

  test('is not released because its flag is forgotten', () => {
    expectProblem(planLast(withPaper({ isPublic: false }), withPaper()), 'non-public so far');
  });

  test('is not released because it is moved to a public item', () => {
    const documents = [paper('f1')];
    const moved = agenda(secretItem('i1'), item('i2', { documents }));
    expectProblem(planLast(agenda(secretItem('i1', { documents })), moved), 'non-public so far');
  });

  test.each([
    ['it', [withPaper({ isPublic: false }), withPaper({ isPublic: true })]],
    ['its item', [draftWith(paper('f1')), agenda(sale), agenda({ ...sale, isPublic: true })]],
  ])('is released when the clerk declares %s public, and the summary says so', (_name, steps) => {
    const plan = planLast(...steps);
    expect(plan.problems).toEqual([]);
    expect(summarize(plan).madePublic).toMatchObject([{ id: 'f1' }]);
  });

  test('is named in the summary when a public item takes up its draft after a pause', () => {
    const plan = planLast(
      draftWith(paper('f1')),
      agenda(sale),
      agenda(withdrawn('i1')),
      openDebate,
    );
    expect(summarize(plan).madePublic).toMatchObject([{ id: 'f1' }]);
  });

  test('cannot be attached to news', () => {
    const news = { id: 'n1', title: 'News', publishedAt: '2027-01-15T09:00Z' };
    const plan = planLast({ news: [{ ...news, documents: [paper('f1', { isPublic: false })] }] });
    expectProblem(plan, 'news is always public');
  });
});

test('every mistyped reference is named', () => {
  const { problems } = planLast({
    members: [{ username: 'Anna', name: 'Anna', groupId: 'g', bodyIds: ['b', 'B'] }],
    meetings: [{ ...meeting('m1', [item('i1', { draftId: 'd' })]), bodyId: 'c' }],
    decisions: [{ id: 'x1', meetingId: 'm' }],
    tasks: [{ id: 't1', documentId: 'f', usernames: ['ANNA', 'ben'] }],
    allowances: [{ id: 'a1', username: 'ben' }],
  });
  expect(problems).toEqual([
    'member "anna": groupId names the unknown group "g"',
    'member "anna": bodyIds names the unknown body "B"',
    'meeting "m1": bodyId names the unknown body "c"',
    'item "i1": draftId names the unknown draft "d"',
    'decision "x1": meetingId names the unknown meeting "m"',
    'task "t1": documentId names the unknown document "f"',
    'task "t1": usernames names the unknown member "ben"',
    'allowance "a1": username names the unknown member "ben"',
  ]);
});

test('a folder can be published again after a draft that it names was withdrawn', () => {
  const folder = agenda(item('i1', { draftId: 'd1' }));
  expect(planLast(draftWith(), folder, { drafts: [withdrawn('d1')] }, folder).problems).toEqual([]);
});

test('the clerk is told when a withdrawal matches nothing', () => {
  const plan = planLast(agenda(), { meetings: [withdrawn('M1')] });
  expect(summarize(plan)).toMatchObject({ withdrawn: [], notFound: [{ id: 'M1' }] });
});

test('a meeting cannot end before it starts', () => {
  const plan = planLast({ meetings: [{ ...meeting('m1'), end: '2027-02-03T16:30+01:00' }] });
  expectProblem(plan, 'meeting "m1": end is before start');
});

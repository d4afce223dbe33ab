import { createClockStandIn } from '@margenda/dev/testing/stand-ins/clock.js';
import { AppError } from '../AppError.js';
import { createLiveViews } from './liveViews.js';

const clock = createClockStandIn();
afterEach(() => clock.cancelAll());

const wish = (slot, fields) => ({ slot, fileKey: 'file', checksum: 'file', width: 800, ...fields });

function setUp(openFile = async (checksum) => `file:///${checksum}`) {
  const onFailure = jest.fn();
  const liveViews = createLiveViews({ clock, openFile, onFailure });
  const views = () => ['a', 'b', 'thumbnail'].flatMap(liveViews.viewsIn);

  return {
    liveViews,
    onFailure,
    live: () => views().map(({ slot, width }) => `${slot} ${width}`),
    loadAll: () => views().forEach(liveViews.onLoad),
    async want(wanted) {
      liveViews.want(wanted);
      await new Promise(setImmediate);
    },
  };
}

test('views are mounted one at a time, pages before thumbnails', async () => {
  const { want, live, loadAll } = setUp();
  await want({ thumbnails: [wish('thumbnail')], pages: [wish('a'), wish('b')] });
  expect(live()).toEqual(['a 800']);
  loadAll();
  expect(live()).toEqual(['a 800', 'b 800']);
  loadAll();
  expect(live()).toEqual(['a 800', 'b 800', 'thumbnail 800']);
});

test('nothing is mounted during a fling', async () => {
  const { want, live } = setUp();
  await want({ pages: [wish('a')], pace: 'fast' });
  expect(live()).toEqual([]);
  await want({ pace: 'slow' });
  expect(live()).toEqual(['a 800']);
});

test('thumbnails and sharper views wait until the pages are at rest', async () => {
  const { want, live, loadAll } = setUp();
  await want({ pages: [wish('a')] });
  loadAll();
  await want({
    pages: [wish('a', { width: 1600 })],
    thumbnails: [wish('thumbnail')],
    pace: 'slow',
  });
  expect(live()).toEqual(['a 800']);
});

test('a blurred view stays until the sharp one is drawn, and only one page has two', async () => {
  const { want, live, loadAll } = setUp();
  await want({ pages: [wish('a'), wish('b')] });
  loadAll();
  loadAll();
  await want({ pages: [wish('a', { width: 1600 }), wish('b', { width: 1600 })] });
  loadAll();
  expect(live()).toEqual(['a 800', 'a 1600', 'b 800']);
  clock.advance(300);
  expect(live()).toEqual(['a 1600', 'b 800', 'b 1600']);
});

test('a page gets the largest size only after another has given it up', async () => {
  const large = { width: 1600, isLarge: true };
  const { want, live, loadAll } = setUp();
  await want({ pages: [wish('a', large)] });
  loadAll();
  await want({ pages: [wish('b', large), wish('a', { width: 1200 })] });
  loadAll();
  expect(live()).toEqual(['a 1600', 'a 1200']);
  clock.advance(300);
  expect(live()).toEqual(['a 1200', 'b 1600']);
});

test('a view that never answers does not hold up the others for good', async () => {
  const { want, live } = setUp();
  await want({ pages: [wish('a'), wish('b')] });
  clock.advance(5000);
  expect(live()).toEqual(['a 800', 'b 800']);
});

test('a file that takes long to decrypt holds up no other', async () => {
  const { want, live } = setUp((checksum) =>
    checksum === 'budget' ? new Promise(() => {}) : Promise.resolve('file:///b'),
  );
  await want({ pages: [wish('a', { fileKey: 'budget', checksum: 'budget' }), wish('b')] });
  expect(live()).toEqual(['b 800']);
});

test('a file that cannot be opened is reported', async () => {
  const error = new Error('No space left');
  const { want, onFailure } = setUp(() => Promise.reject(error));
  await want({ pages: [wish('a'), wish('b')] });
  expect(onFailure.mock.calls).toEqual([['file', error]]);
});

test('a decryption that the lock cuts short is no failure of the paper', async () => {
  const { want, onFailure } = setUp(() => Promise.reject(new AppError('cancelled')));
  await want({ pages: [wish('a')] });
  expect(onFailure).not.toHaveBeenCalled();
});

test('a file that opens after the viewer has closed gets no view', async () => {
  const { liveViews, want, live } = setUp();
  liveViews.want({ pages: [wish('a')] });
  liveViews.clear();
  await want({});
  expect(live()).toEqual([]);
});

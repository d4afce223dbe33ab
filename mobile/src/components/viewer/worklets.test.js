// A worklet that calls a plain function, or a worklet defined below it, works in a browser and
// crashes a tablet. So this collects what the viewer sends to the UI thread, and follows each
// worklet's closure as Babel has built it.
import { highlight, showViewer, writeMarginNote } from '@margenda/dev/testing/driveViewer.js';
import { setUpTown, syncedTablet } from '@margenda/dev/testing/town.js';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as reanimated from 'react-native-reanimated';
import * as camera from '../../hooks/viewer/camera.js';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useAnimatedReaction: jest.fn(actual.useAnimatedReaction),
  };
});

const council = setUpTown();

// Jest gets the libraries' web versions of these. On a tablet both are worklets.
const WEB_VERSIONS = ['cancelAnimation', 'scheduleOnRN'];

const isOurs = (worklet) => !worklet.__initData?.location.includes('node_modules');

function faultsOf(worklet, name) {
  if (!worklet.__workletHash) return [`${name} is not a worklet`];
  if (!isOurs(worklet)) return [];
  const { code } = worklet.__initData;
  // A default is worked out before the closure is unpacked.
  if (/^function \w+\([^)]*=/.test(code)) return [`${name} has a default parameter`];

  return Object.entries(worklet.__closure).flatMap(([used, value]) => {
    if (value === undefined) return [`${name} uses ${used} before it is defined`];
    const mayBePlain = WEB_VERSIONS.includes(used) || code.includes(`scheduleOnRN(${used},`);
    return typeof value === 'function' && !mayBePlain ? faultsOf(value, used) : [];
  });
}

test('all that the viewer runs on the UI thread can run there', async () => {
  await showViewer(await syncedTablet(council), { documentId: 'proposal' });
  await highlight('proposal', 1);
  await writeMarginNote('A pin has a style of its own.');

  const gestures = ['pan', 'pinch', 'tap', 'double-tap'].map((id) => getByGestureTestId(id));
  const worklets = [
    ...Object.values(camera),
    ...gestures.flatMap(({ handlers }) => Object.values(handlers)),
    ...reanimated.useAnimatedStyle.mock.calls.flat(),
    ...reanimated.useAnimatedReaction.mock.calls.flat(),
  ].filter((value) => typeof value === 'function');

  expect(worklets.filter(isOurs).length).toBeGreaterThan(30);
  expect(worklets.flatMap((worklet) => faultsOf(worklet, worklet.name))).toEqual([]);
});

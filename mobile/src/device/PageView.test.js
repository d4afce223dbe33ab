// react-native-pdf's own JavaScript runs here. Only its native view and its file calls do not.
import { fireEvent, render, screen } from '@testing-library/react-native';
import blobUtil from 'react-native-blob-util';
import { PageView } from './PageView.js';

jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'NativePdf');
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const PAGE = { uri: 'file:///papers/budget.pdf', page: 3, width: 400, height: 566 };

const nativeView = () => screen.UNSAFE_getByType('NativePdf');
const reportNatively = (message) => fireEvent(nativeView(), 'change', { nativeEvent: { message } });

test('one page is drawn straight from its file, at a fixed size', () => {
  render(<PageView {...PAGE} />);

  expect(nativeView().props).toMatchObject({
    path: '/papers/budget.pdf',
    page: 3,
    singlePage: true,
    spacing: 0,
    fitPolicy: 0,
    minScale: 1,
    maxScale: 1,
    trustAllCerts: false,
  });
  expect(nativeView()).toHaveStyle({ width: 400, height: 566, backgroundColor: '#FFFFFF' });
});

test('touches pass through the page to the viewer', () => {
  render(<PageView {...PAGE} />);

  expect(screen.root.props).toMatchObject({ pointerEvents: 'none', collapsable: false });
});

test('the stored paper survives the closing of its page', () => {
  render(<PageView {...PAGE} />).unmount();

  const removed = blobUtil.fs.unlink.mock.calls.flat();
  expect(removed.filter((path) => !path.startsWith('/cache/'))).toEqual([]);
});

test('another size gets a new native view, since a mounted one is not drawn again', () => {
  render(<PageView {...PAGE} />);
  const first = nativeView();

  screen.rerender(<PageView {...PAGE} width={800} />);

  expect(nativeView() === first).toBe(false);
});

test('the viewer hears that a page has loaded, but not Android’s wrong page count', () => {
  const onLoad = jest.fn();
  render(<PageView {...PAGE} onLoad={onLoad} />);

  reportNatively('loadComplete|1|400|566|[]');

  expect(onLoad.mock.calls).toEqual([[]]);
});

test('the viewer hears that a file cannot be drawn', () => {
  const onError = jest.fn();
  render(<PageView {...PAGE} onError={onError} />);

  reportNatively('error|Load pdf failed.');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});

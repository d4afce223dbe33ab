import { render, screen } from '@testing-library/react-native';
import { WebPage } from './WebPage.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE = {
  url: 'https://council.example/online/allowance',
  headers: { Authorization: 'Bearer t' },
};

function showWebView(props) {
  render(<WebPage {...PAGE} {...props} />);
  return screen.UNSAFE_getByType('WebView').props;
}

test('the page is fetched with the session, in a private web view', () => {
  expect(showWebView()).toMatchObject({
    source: { uri: PAGE.url, headers: PAGE.headers },
    incognito: true,
  });
});

test('the app decides about every link, also one that asks for a new window', () => {
  const mayNavigate = jest.fn(() => false);
  const webView = showWebView({ mayNavigate });

  const isFollowed = webView.onShouldStartLoadWithRequest({ url: 'https://one.example' });
  webView.onOpenWindow({ nativeEvent: { targetUrl: 'https://two.example' } });

  expect(webView.originWhitelist).toEqual(['*']);
  expect(isFollowed).toBe(false);
  expect(mayNavigate.mock.calls).toEqual([['https://one.example'], ['https://two.example']]);
});

test.each([
  ['onHttpError', 401],
  ['onError', null],
  ['onContentProcessDidTerminate', null],
  ['onRenderProcessGone', null],
])('%s is reported as a failure with the status %s', (event, status) => {
  const onError = jest.fn();

  showWebView({ onError })[event]({ nativeEvent: { statusCode: status } });

  expect(onError).toHaveBeenCalledWith({ status });
});

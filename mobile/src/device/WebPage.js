import { WebView } from 'react-native-webview';

// The library's own list matches by prefix, and hands what it refuses to the system unasked.
const EVERY_ORIGIN = ['*'];

/**
 * Shows one page, fetched with `headers`. `mayNavigate(url)` is asked about every link. `onError`
 * gets the server's `status` if there is one, and can come before or after `onLoad`.
 */
export function WebPage({ url, headers, label, mayNavigate, onLoad, onError }) {
  const fail = () => onError({ status: null });
  return (
    <WebView
      source={{ uri: url, headers }}
      accessibilityLabel={label}
      incognito
      allowsLinkPreview={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => mayNavigate(request.url)}
      onOpenWindow={({ nativeEvent }) => mayNavigate(nativeEvent.targetUrl)}
      onLoad={() => onLoad()}
      onHttpError={({ nativeEvent }) => onError({ status: nativeEvent.statusCode })}
      onError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
}

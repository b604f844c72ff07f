import { WebView } from 'react-native-webview';

// WebView hands a URL outside this list to the system browser, so the list lets all of them
// through to onShouldStartLoadWithRequest, which refuses them.
const ALL_ORIGINS = ['*'];

/** A WebView that shows the file at `uri` and never navigates to a remote URL. */
export function LocalWebView({ uri, onError, ...webViewProps }) {
  return (
    <WebView
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      {...webViewProps}
    />
  );
}

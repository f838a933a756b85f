import { useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageFrameProps } from './scene';

/** Never fetched. It gives the page a lasting origin for its tile cache. */
const PAGE_URL = 'https://map.invalid/';
/** The library opens any other origin in the browser, so all are admitted here and refused below. */
const EVERY_ORIGIN = ['*'];

const isThePage = ({ url }: { url: string }) =>
  url === PAGE_URL || url === 'about:blank';

export const PageFrame = ({ ref, html, onMessage }: PageFrameProps) => {
  const webView = useRef<WebView>(null);
  // A web view whose process the OS has killed stays blank, and `reload` loses inline HTML.
  const [generation, replaceWebView] = useReducer(count => count + 1, 0);

  useImperativeHandle(ref, () => ({
    // The library's `postMessage` goes to `document` on Android.
    post: text =>
      webView.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({
          data: text,
        })})); true;`,
      ),
  }));

  return (
    <WebView
      key={generation}
      ref={webView}
      style={styles.page}
      source={{ html, baseUrl: PAGE_URL }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      scrollEnabled={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      thirdPartyCookiesEnabled={false}
    />
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
});

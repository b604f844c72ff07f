import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Linking, Platform } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import { files } from '@services/native/files';
import { PdfView } from '@services/native/PdfView';

const PATH = 'documents/guide.pdf';
const PAGE_URI = 'file:///cache/ExponentAsset-1.html';
const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});

beforeEach(async () => {
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: PAGE_URI }]);
  await files.writeText(PATH, '%PDF-');
});

async function renderPdfView(path = PATH) {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfView path={path} {...handlers} />);
  await act(async () => {});
  return { ...handlers, webView: screen.queryByTestId('webView') };
}

/** Runs the library's own navigation check, and returns whether it lets `url` load. */
function isNavigationAllowed({ props }, url) {
  const loadRequest = jest.fn();
  createOnShouldStartLoadWithRequest(
    loadRequest,
    props.originWhitelist,
    props.onShouldStartLoadWithRequest,
  )({ nativeEvent: { url } });
  return loadRequest.mock.calls[0][0];
}

test('the local file may load', async () => {
  const { webView } = await renderPdfView();

  expect(isNavigationAllowed(webView, webView.props.source.uri)).toBe(true);
});

test('a remote URL neither loads nor goes to the browser', async () => {
  const { webView } = await renderPdfView();

  expect(isNavigationAllowed(webView, 'https://docs.ferrule.example/')).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is reported as an error',
  async (eventName) => {
    const { webView, onError } = await renderPdfView();

    webView.props[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalled();
  },
);

if (Platform.OS === 'ios') {
  test('the WebView reads the PDF itself', async () => {
    const { webView } = await renderPdfView();

    const uri = files.getUri(PATH);
    expect(webView.props).toMatchObject({ source: { uri }, allowingReadAccessToURL: uri });
  });

  test('the end of loading is reported', async () => {
    const { webView, onLoad } = await renderPdfView();

    webView.props.onLoad({ nativeEvent: {} });

    expect(onLoad).toHaveBeenCalled();
  });
} else {
  const sendFromPage = (webView, message) =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });

  test('the WebView loads the pdf.js page from its asset file', async () => {
    const { webView } = await renderPdfView();

    expect(webView.props).toMatchObject({ source: { uri: PAGE_URI }, allowFileAccess: true });
  });

  test('the page receives the bytes that it asks for', async () => {
    const { webView } = await renderPdfView();

    await sendFromPage(webView, { type: 'read', offset: 1 });

    expect(mockPostMessage).toHaveBeenCalledWith(
      JSON.stringify({ sizeBytes: 5, base64: btoa('PDF-') }),
    );
  });

  test('the first drawn page is reported', async () => {
    const { webView, onLoad } = await renderPdfView();

    await sendFromPage(webView, { type: 'loaded' });

    expect(onLoad).toHaveBeenCalled();
  });

  test('a file that cannot be read is reported as an error', async () => {
    const { webView, onError } = await renderPdfView('documents/missing.pdf');

    await sendFromPage(webView, { type: 'read', offset: 0 });

    expect(onError).toHaveBeenCalled();
  });

  test('an asset that cannot be loaded is reported as an error', async () => {
    Asset.loadAsync.mockRejectedValue(new Error('Unable to download asset'));

    const { onError } = await renderPdfView();

    expect(onError).toHaveBeenCalled();
  });
}

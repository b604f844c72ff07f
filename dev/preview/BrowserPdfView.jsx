import { useEffect, useRef, useState } from 'react';
import { handlePageMessage } from '@services/pdfPage/handlePageMessage';

// Written to dev/public/ by `npm run build:pdf-page`.
const PAGE_URL = '/pdf_page.html';
// What react-native-webview provides before the page's own scripts run.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text) };</script>';

/** In a browser: Android's pdf.js page in an iframe. */
export function BrowserPdfView({ services: { fileReader }, path, onLoad, onError }) {
  const frameRef = useRef(null);
  const [html, setHtml] = useState();

  useEffect(() => {
    fetch(PAGE_URL)
      .then((response) => response.text())
      .then((pageHtml) => setHtml(pageHtml.replace('<head>', `<head>${BRIDGE_SCRIPT}`)), onError);
  }, [onError]);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source !== frameRef.current?.contentWindow) return;
      const postMessage = (text) =>
        source.document.dispatchEvent(new MessageEvent('message', { data: text }));
      handlePageMessage(data, { fileReader, path, postMessage, onLoad, onError });
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [fileReader, path, onLoad, onError]);

  return html ? (
    <iframe ref={frameRef} title={path} srcDoc={html} style={{ flex: 1, border: 0 }} />
  ) : null;
}

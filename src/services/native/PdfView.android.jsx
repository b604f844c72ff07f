import { useAssets } from 'expo-asset';
import { useEffect, useRef } from 'react';
import { handlePageMessage } from '@services/pdfPage/handlePageMessage';
import { fileReader } from './fileReader';
import { LocalWebView } from './LocalWebView';

// Written by `npm run build:pdf-page`, which runs after each install.
const PAGE_ASSET = require('@assets/generated/pdf_page.html');

/** Android's WebView cannot show a PDF, so it runs the pdf.js page, which zooms by itself. */
export function PdfView({ path, onLoad, onError }) {
  const webViewRef = useRef(null);
  const [assets, assetError] = useAssets(PAGE_ASSET);

  useEffect(() => {
    if (assetError) onError();
  }, [assetError, onError]);

  function handleMessage({ nativeEvent }) {
    const postMessage = (text) => webViewRef.current?.postMessage(text);
    return handlePageMessage(nativeEvent.data, { fileReader, path, postMessage, onLoad, onError });
  }

  if (!assets) return null;
  return (
    <LocalWebView
      ref={webViewRef}
      uri={assets[0].localUri}
      allowFileAccess
      setBuiltInZoomControls={false}
      onMessage={handleMessage}
      onError={onError}
    />
  );
}

import { files } from './files';
import { LocalWebView } from './LocalWebView';

/** iOS: WebKit shows a local PDF by itself, with pinch zoom. Android has its own file. */
export function PdfView({ path, onLoad, onError }) {
  const uri = files.getUri(path);
  return (
    <LocalWebView
      uri={uri}
      allowingReadAccessToURL={uri}
      allowsLinkPreview={false}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

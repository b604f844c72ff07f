import { useEffect, useEffectEvent } from 'react';

/** A PDF view that draws nothing. `pdfViewer` records the shown paths, and can be set to fail. */
export function createFakePdfView(files) {
  const pdfViewer = { shownPaths: [], isFailing: false };

  function PdfView({ path, onLoad, onError }) {
    const reportResult = useEffectEvent((hasFile) => {
      if (!hasFile || pdfViewer.isFailing) return onError();
      pdfViewer.shownPaths.push(path);
      return onLoad();
    });
    useEffect(() => {
      files.hasFile(path).then((hasFile) => reportResult(hasFile));
    }, [path]);
    return null;
  }

  return { PdfView, pdfViewer };
}

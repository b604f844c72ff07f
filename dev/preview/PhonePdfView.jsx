import { File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { PdfView } from '@services/native/PdfView';

const COPY_PATH = 'preview-document.pdf';

/** In a development build: the phone's real PDF view, on a copy of the simulated file. */
export function PhonePdfView({ services, path, onLoad, onError }) {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    services.files
      .readBytes(path)
      .then((bytes) => new File(Paths.document, COPY_PATH).write(bytes))
      .then(() => setIsCopied(true), onError);
  }, [services, path, onError]);

  return isCopied ? <PdfView path={COPY_PATH} onLoad={onLoad} onError={onError} /> : null;
}

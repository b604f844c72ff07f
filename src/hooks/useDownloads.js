import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { pruneMissingDownloads } from '@operations/downloads';
import { DOWNLOADS_ID } from '@repositories/createDownloadRepository';
import { usePhoneStatus } from './usePhoneStatus';
import { useRecord } from './useRecord';

/**
 * The downloaded documents, newest first; undefined while they load. Their files are checked each
 * time that the screen comes into view.
 */
export function useDownloads() {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = usePhoneStatus((phone) => phone.isForeground);

  useEffect(() => {
    if (isFocused && isForeground) pruneMissingDownloads(runtime);
  }, [runtime, isFocused, isForeground]);

  return useRecord(runtime.repositories.downloads, DOWNLOADS_ID);
}

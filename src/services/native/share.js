import { shareAsync } from 'expo-sharing';
import { files } from './files';

/** Opens the share sheet. Also resolves when the user cancels. */
export function shareFile({ path, mimeType, title }) {
  return shareAsync(files.getUri(path), { mimeType, dialogTitle: title });
}

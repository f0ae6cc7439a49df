/**
 * Sharing: shareFile(uri, { mimeType, fileName }) opens the share sheet, and
 * also resolves when the sheet is cancelled.
 *
 * The receiving app takes the name from `uri`, which must end in `fileName`.
 * On Android it may read the file after the promise resolves, so keep the file.
 */
import { shareAsync } from "expo-sharing";

export const sharing = {
  shareFile(uri, { mimeType, fileName }) {
    return shareAsync(uri, { mimeType, dialogTitle: fileName });
  },
};

import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { createCalendarFile } from "@/utils/calendarFile";
import { withWriter } from "./backup/fileAccess";

/** `event` is { id, title, date, repeatsYearly?, location?, description? }. */
export async function shareCalendarEvent({ files, sharing }, event) {
  const fileName = `twospin-${event.date}.ics`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;

  const bytes = new TextEncoder().encode(createCalendarFile(event));
  await withWriter(files, path, (writer) => writer.write(bytes));
  await sharing.shareFile(await files.getUri(path), {
    mimeType: "text/calendar",
    fileName,
  });
}

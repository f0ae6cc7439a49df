import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { createCalendarFile } from "@/utils/calendarFile";

/** `event` is { id, title, date, repeatsYearly?, location?, description? }. */
export async function shareCalendarEvent({ files, sharing }, event) {
  const fileName = `twospin-${event.date}.ics`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;

  const writer = await files.openWriter(path);
  try {
    await writer.write(new TextEncoder().encode(createCalendarFile(event)));
  } finally {
    await writer.close();
  }
  await sharing.shareFile(await files.getUri(path), {
    mimeType: "text/calendar",
    fileName,
  });
}

import { shareCalendarEvent } from "@/workflows/calendarEvents";
import { deleteTemporaryData } from "@/workflows/cleanup";
import { runWithEachFault } from "../support/backupFaults";
import { createTestServices } from "../support/testServices";

const EVENT = { id: "r1", title: "../東京 🍣", date: "2027-03-14" };

function createServices() {
  return createTestServices({
    sharing: { shareFile: jest.fn() },
    documentPicker: { deleteCopies: jest.fn() },
  });
}

test("the event is shared as a complete UTF-8 .ics file", async () => {
  const services = await createServices();
  let sharedText;
  services.sharing.shareFile.mockImplementation((uri) => {
    sharedText = services.files.contents.get(uri).toString();
  });
  await shareCalendarEvent(services, EVENT);

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.ics$/),
    { mimeType: "text/calendar", fileName: "twospin-2027-03-14.ics" },
  );
  expect(sharedText).toContain(`SUMMARY:${EVENT.title}\r\n`);
  expect(sharedText).toMatch(/END:VCALENDAR\r\n$/);
});

test("nothing is shared after a failure at any file step", async () => {
  await runWithEachFault(
    { createServices, task: (services) => shareCalendarEvent(services, EVENT) },
    ({ services, error }) => {
      expect(error.message).toMatch("Injected fault");
      expect(services.sharing.shareFile).not.toHaveBeenCalled();
    },
  );
});

test("the launch cleanup deletes the shared file", async () => {
  const services = await createServices();
  await shareCalendarEvent(services, EVENT);
  expect(services.files.contents.size).toBe(1);
  await deleteTemporaryData(services);
  expect(services.files.contents.size).toBe(0);
});

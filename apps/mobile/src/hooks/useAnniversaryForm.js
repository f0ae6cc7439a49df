import { deleteAnniversary, upsertAnniversaries } from "@/db/anniversaries";
import { getNextReminderDay } from "@/utils/reminders";
import { anniversarySchema } from "@/utils/schemas";
import { useDatabaseAction } from "./useAction";
import { useAnniversaries } from "./useAnniversaries";
import { useEditorForm } from "./useEditorForm";
import { useRequestNotificationPermission } from "./useNotificationPermission";

const NEW_ANNIVERSARY = {
  title: "",
  date: "",
  repeatsYearly: true,
  reminderDaysBefore: 1,
};

/** `anniversaryId` null creates an anniversary. The Couple tab has loaded the list. */
export function useAnniversaryForm(anniversaryId) {
  const anniversary =
    useAnniversaries().data.find(({ id }) => id === anniversaryId) ??
    NEW_ANNIVERSARY;
  const requestPermission = useRequestNotificationPermission();
  const editor = useEditorForm({
    schema: anniversarySchema,
    defaultValues: anniversary,
    invalidates: ["anniversaries"],
    async save({ database, createId }, values) {
      await database.runTransaction((transaction) =>
        upsertAnniversaries(transaction, [{ id: createId(), ...values }]),
      );
      if (getNextReminderDay(values, new Date())) requestPermission();
    },
  });

  const deletion = useDatabaseAction({
    write: deleteAnniversary,
    invalidates: ["anniversaries"],
    errorKey: "errors.deleteFailed",
    onSuccess: editor.closeScreen,
  });

  return { ...editor, deleteAnniversary: () => deletion.run(anniversaryId) };
}

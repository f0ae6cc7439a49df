import { upsertProfile } from "@/db/profile";
import { profileSchema } from "@/utils/schemas";
import { useEditorForm } from "./useEditorForm";
import { useProfile } from "./useProfile";

export function useProfileForm() {
  return useEditorForm({
    schema: profileSchema,
    defaultValues: useProfile(),
    invalidates: ["profile"],
    save: ({ database }, profile) =>
      database.runTransaction((transaction) =>
        upsertProfile(transaction, profile),
      ),
  });
}

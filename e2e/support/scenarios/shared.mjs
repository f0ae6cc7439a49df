import { getControl, getDialog, pressButton } from "../actions.mjs";

// Each is as long as its field allows.
export const LONG_NAMES = ["Maximiliane-Josefine", "Wolfgang Bartholomew"];
export const LONG_CATEGORY_NAME = "Donaudampfschifffahrtsausflüge";
export const LONG_TITLE =
  "The evening we missed the last train and walked all the way";
export const LONG_NOTE = `${LONG_TITLE}. `.repeat(40).slice(0, 2000);

/** Inspects the open dialog or sheet, then closes it. */
export async function inspectDialog(
  { page, inspectScreen, text },
  name,
  closeLabel = text.common.close,
) {
  await getControl(getDialog(page), "button", closeLabel).waitFor();
  await inspectScreen(name);
  await pressButton(getDialog(page), closeLabel);
}

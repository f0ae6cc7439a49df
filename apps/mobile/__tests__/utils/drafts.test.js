import * as fc from "fast-check";
import { applyDraftValues, getDraftValues } from "@/utils/drafts";

const [FIRST, SECOND, PICKED, MERGED] = [
  "first",
  "second",
  "picked",
  "merged",
].map((id) => ({ id, filePath: `photos/${id}.jpg` }));

const SAVED_VALUES = {
  date: "2027-01-09",
  status: "planned",
  note: "Saved note",
  rating: 4,
  photos: [FIRST, SECOND],
};

/** Restores a draft of `edits` on a record that has received `laterChanges`. */
function restoreDraft(edits, laterChanges) {
  const draftValues = getDraftValues(SAVED_VALUES, {
    ...SAVED_VALUES,
    ...edits,
  });
  return applyDraftValues(
    { ...SAVED_VALUES, ...laterChanges },
    JSON.parse(JSON.stringify(draftValues)),
  );
}

test("an unedited form has no draft values", () => {
  expect(getDraftValues(SAVED_VALUES, structuredClone(SAVED_VALUES))).toEqual(
    {},
  );
});

test("a draft restores any edit of an unchanged record", () => {
  const editsArbitrary = fc.record(
    {
      status: fc.constantFrom("planned", "done", "skipped"),
      note: fc.string({ unit: "grapheme" }),
      rating: fc.constantFrom(null, 1, 4),
      photos: fc.shuffledSubarray([FIRST, SECOND, PICKED]),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      expect(restoreDraft(edits, {})).toEqual({ ...SAVED_VALUES, ...edits });
    }),
  );
});

test("a later change to an unedited field is kept", () => {
  expect(restoreDraft({ note: "Typed" }, { status: "done" })).toMatchObject({
    note: "Typed",
    status: "done",
  });
});

test("the draft overrides a later rating", () => {
  expect(restoreDraft({ rating: 1 }, { rating: 5 }).rating).toBe(1);
});

test("a later note is kept above the draft's note", () => {
  expect(restoreDraft({ note: "Typed" }, { note: "Merged" }).note).toBe(
    "Merged\n\nTyped",
  );
});

test("a postponed date stays planned after the saved date has passed", () => {
  expect(restoreDraft({ date: "2027-01-16" }, { status: "done" }).status).toBe(
    "planned",
  );
});

test.each([
  ["no photo edit", [FIRST, SECOND]],
  ["an added photo", [FIRST, SECOND, PICKED]],
  ["a removed photo", [SECOND]],
  ["all photos removed", []],
  ["a new cover", [SECOND, FIRST]],
])("a later photo is appended to a draft with %s", (_, photos) => {
  const values = restoreDraft({ photos }, { photos: [FIRST, SECOND, MERGED] });
  expect(values.photos).toEqual([...photos, MERGED]);
});

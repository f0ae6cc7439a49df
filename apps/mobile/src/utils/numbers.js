/** Returns `first` to `last`, inclusive, as strings of at least two digits. */
export function listPaddedNumbers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index).padStart(2, "0"),
  );
}

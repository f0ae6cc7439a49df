/** Maps each dotted key to a string or to an object of plural forms. */
export function flattenCatalog(catalog, prefix = "") {
  return Object.fromEntries(
    Object.entries(catalog).flatMap(([key, value]) =>
      typeof value === "string" || "other" in value
        ? [[prefix + key, value]]
        : Object.entries(flattenCatalog(value, `${prefix}${key}.`)),
    ),
  );
}

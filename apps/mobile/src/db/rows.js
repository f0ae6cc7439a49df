const ROWS_PER_STATEMENT = 100;

/**
 * Inserts `rows`, updating those whose id exists. `table` and the keys of
 * rows[0] become SQL identifiers, so they must never come from user input.
 */
export async function upsertRows(transaction, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(", ")})
       VALUES ${batch.map(() => placeholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

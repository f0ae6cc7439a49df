/**
 * openDatabase() -> the expo-sqlite connection, before pragmas and migrations.
 * It may be called again after a failure.
 */
import { openDatabaseAsync } from "expo-sqlite";

export async function openDatabase() {
  // Android closes a shared connection when any of its handles is collected.
  return openDatabaseAsync("twospin.db", { useNewConnection: true });
}

/**
 * openDatabase() -> the expo-sqlite connection, before pragmas and migrations.
 * It may be called again after a failure.
 */
import { openDatabaseAsync } from "expo-sqlite";

export async function openDatabase() {
  return openDatabaseAsync("twospin.db");
}

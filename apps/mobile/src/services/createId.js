/** createId() -> a random version 4 UUID. */
import { randomUUID } from "expo-crypto";

export function createId() {
  return randomUUID();
}

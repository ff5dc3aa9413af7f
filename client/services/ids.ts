import { randomUUID } from "expo-crypto";

/** The phone generates the id of everything that it creates, which makes a retry harmless. */
export function generateId(): string {
  return randomUUID();
}

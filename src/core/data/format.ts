import { FORMAT_VERSION } from "../../models/stored";
import { DataError } from "./DataError";

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Parses a stored record or a backup: JSON that states its format version. */
export function parseVersioned(text: string): Record<string, unknown> {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch (error) {
    throw new DataError("notJson", undefined, (error as Error).message);
  }
  if (!isObject(parsed) || parsed.version !== FORMAT_VERSION) {
    const version = isObject(parsed) && parsed.version;
    const newer = typeof version === "number" && version > FORMAT_VERSION;
    throw new DataError(newer ? "newer" : "foreign");
  }
  return parsed;
}

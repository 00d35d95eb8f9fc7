import type { AnyObjectSchema, Schema } from "yup";

import { isObject } from "./format";

/**
 * Asks yup about each distinct value of a field once, since most values in a
 * long list repeat. Only for a schema with no rule that spans its fields.
 */
export function quickCheck(schema: AnyObjectSchema) {
  const fields = Object.entries(schema.fields).map(([name, rule]) => ({
    name,
    rule: rule as Schema,
    sound: new Set<unknown>(),
  }));
  return (record: unknown) =>
    isObject(record) &&
    fields.every(({ name, rule, sound }) => {
      const value = record[name];
      return (
        sound.has(value) ||
        (rule.isValidSync(value, { strict: true }) && sound.add(value))
      );
    });
}

import { randomUUID } from "node:crypto";
import type { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;
export type Pick = <Item>(items: Item[]) => Item;

export const BAD_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [null], [[1]], { length: 1e9 }, Array(3000).fill("a")],
  ...[0, -1, 1, 0.5, 10_000_000, 2 ** 31, 2 ** 53, 1e308],
  ...["", " ", "\0", "a\0b", "\ud800", "%", "\\", "'", '"', "\r\n", "{{x}}", "$t(x)", "<b>"],
  ...["constructor", "__proto__", "NaN", "1e99", "🚗ქЯ", "x".repeat(199), "x".repeat(6000)],
  ...["0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"],
  "00000000-0000-0000-0000-000000000000",
];

/** A value that mostly fits the schema, so that one bad field gets past the rest to the handler. */
export function plausible(
  schema: Schema,
  name: string,
  pick: Pick,
  known: (name: string) => unknown,
): unknown {
  const inner = (child: unknown, childName = name) =>
    plausible((child ?? {}) as Schema, childName, pick, known);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return inner(pick(choices));
  if (schema.enum) return pick(schema.enum);
  if ("const" in schema) return schema.const;
  if (schema.type === "array") {
    const length = schema.minItems ?? pick([0, 1, 2]);
    return Array.from({ length }, () => inner(schema.items));
  }
  if (schema.type === "object") {
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([key]) => schema.required?.includes(key) || pick([true, false, false]),
    );
    return Object.fromEntries(fields.map(([key, child]) => [key, inner(child, key)]));
  }
  return known(name) ?? plausibleScalar(schema, pick);
}

function plausibleScalar({ type, format, minimum = 0, maximum = 1e7 }: Schema, pick: Pick) {
  const soon = new Date(Date.now() + pick([-1, 1, 30]) * 864e5).toISOString();
  if (type === "boolean") return pick([true, false]);
  if (type === "integer" || type === "number") {
    return Math.min(maximum, Math.max(minimum, pick([1, 2, 500, 3000, minimum, maximum])));
  }
  if (format === "date-time") return soon;
  if (format === "date") return soon.slice(0, 10);
  if (format === "binary") return new File([pick(["", "%PDF-1.7", "a,b\n1", "\xff\xd8"])], "a.csv");
  return format === "uuid" ? randomUUID() : `Sample text ${randomUUID().slice(0, 6)}`;
}

/** The input with one field, at any depth, replaced by a bad value. */
export function spoil(input: unknown, pick: Pick): unknown {
  const keys = input && typeof input === "object" ? Object.keys(input) : [];
  if (keys.length === 0) return pick(BAD_VALUES);
  const key = pick(keys);
  const copy = Array.isArray(input) ? [...input] : { ...(input as object) };
  const old = Reflect.get(copy, key);
  return Object.assign(copy, { [key]: pick([true, false]) ? spoil(old, pick) : pick(BAD_VALUES) });
}

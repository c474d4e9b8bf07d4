import { object } from "yup";

import { buildTextSchema } from "@/utils/textSchema";

/** Builds the schema of a form that has one optional text for each entry of `limitsByField`. */
export function buildTextFormSchema(limitsByField, t) {
  const entries = Object.entries(limitsByField).map(([name, limits]) => [
    name,
    buildTextSchema(limits, t),
  ]);
  return object(Object.fromEntries(entries));
}

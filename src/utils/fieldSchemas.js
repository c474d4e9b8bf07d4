import { object, string } from "yup";

import { countCharacters } from "@/utils/turkishText";

/** An optional text of at most `maxLength` code points, which is how the API counts. */
export function createTextSchema(t, { maxLength }) {
  return string()
    .trim()
    .test(
      "maxLength",
      t("common.validation.tooLong", { max: maxLength }),
      (text = "") => countCharacters(text) <= maxLength,
    );
}

/** A form of optional texts, one for each entry of `limitsByField`. */
export function createTextFormSchema(t, limitsByField) {
  const entries = Object.entries(limitsByField).map(([name, limits]) => [
    name,
    createTextSchema(t, limits),
  ]);
  return object(Object.fromEntries(entries));
}

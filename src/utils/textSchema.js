import { string } from "yup";

import { countCharacters } from "@/utils/turkishText";

/** Builds the schema of a text field. Like the server, it counts `maxLength` in code points. */
export function buildTextSchema({ maxLength }, t) {
  return string()
    .trim()
    .test(
      "maxLength",
      t("common.validation.tooLong", { max: maxLength }),
      (text = "") => countCharacters(text) <= maxLength,
    );
}

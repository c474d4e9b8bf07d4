import { findFileError } from "@/utils/attachmentFiles";

const TEN_MEGABYTES = 10 * 1024 * 1024;

test.each([
  ["Tutanak.UDF", TEN_MEGABYTES, undefined],
  ["tarama.tif", 1, undefined],
  ["Tutanak.pdf", TEN_MEGABYTES + 1, "file_too_large"],
  ["Tutanak.pdf.zip", 1, "file_type_unsupported"],
  ["pdf", 1, "file_type_unsupported"],
])("the error of the file %s with %i bytes is %s", (name, size, expectedCode) => {
  expect(findFileError({ name, size })?.code).toBe(expectedCode);
});

import { buildProfileFormSchema, getProfileFormValues } from "@/utils/profileForm";

import { buildMe } from "../fixtures/users";

const schema = buildProfileFormSchema((key) => key);
const VALID_VALUES = getProfileFormValues(buildMe());

test.each([
  ["phone", ""],
  ["phone", "0532 000 00 01"],
  ["phone", "(532) 000 0001"],
  ["phone", "+90 532 000 00 01"],
  ["phone", "905320000001"],
  ["phone", "\u202A+90 532 000 00 01\u202C"],
  ["barRegistryNo", "12.345"],
  ["taxNumber", "123 456 7890"],
  ["taxNumber", "12345678901"],
  ["iban", "TR330006100519786457841326"],
  ["iban", "tr33 0006 1005 1978 6457 8413 26"],
])("%s accepts %p", (field, text) => {
  expect(schema.isValidSync({ ...VALID_VALUES, [field]: text })).toBe(true);
});

test.each([
  ["fullName", "   ", "fullNameRequired"],
  ["fullName", "a".repeat(81), "tooLong"],
  ["barRegistryNo", "12a", "barRegistryNoInvalid"],
  ["phone", "0532 000", "phoneInvalid"],
  ["taxNumber", "123456789", "taxNumberInvalid"],
  ["iban", "TR330006100519786457841327", "ibanInvalid"],
])("%s refuses %p with %s", (field, text, messageKey) => {
  expect(() => schema.validateSync({ ...VALID_VALUES, [field]: text })).toThrow(messageKey);
});

test("the stored phone number and IBAN are grouped for editing", () => {
  const user = buildMe({ phone: "+905320000001", iban: "TR330006100519786457841326" });

  expect(getProfileFormValues(user)).toMatchObject({
    phone: "+90 532 000 00 01",
    iban: "TR33 0006 1005 1978 6457 8413 26",
  });
});

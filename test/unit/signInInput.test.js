import { buildEmailFormSchema, extractSignInCode, normalizeEmail } from "@/utils/signInInput";

const schema = buildEmailFormSchema((key) => key);

describe.each([
  "info@example.com",
  " INFO@EXAMPLE.COM ",
  "İNFO@example.com",
  "\u202Ainfo@example.com\u202C ",
])("%p", (email) => {
  test("is an address", () => {
    expect(schema.isValidSync({ email })).toBe(true);
  });

  test("is normalized to info@example.com", () => {
    expect(normalizeEmail(email)).toBe("info@example.com");
  });
});

test.each(["", "info", "info@example", "ınfo@example.com", "a@example.com, b@example.com"])(
  "%p is not an address",
  (email) => {
    expect(schema.isValidSync({ email })).toBe(false);
  },
);

test.each([
  "012345",
  "012 345",
  "012-345",
  "[11.01.2027 09:41] Kod: 012345",
  "Your code: 012345. Valid for 10 minutes.",
])("%p is the code 012345", (text) => {
  expect(extractSignInCode(text)).toBe("012345");
});

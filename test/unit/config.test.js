import { assertReleaseConfig } from "@/config";

const VALID_CONFIG = {
  apiUrl: "https://api.example.com",
  operatorName: "Example Ltd.",
  operatorEmail: "support@example.com",
};

test("a complete release configuration is accepted", () => {
  expect(() => assertReleaseConfig(VALID_CONFIG)).not.toThrow();
});

test.each([
  [{ apiUrl: undefined }, "EXPO_PUBLIC_API_URL"],
  [{ apiUrl: "http://api.example.com" }, "EXPO_PUBLIC_API_URL"],
  [{ operatorName: "" }, "EXPO_PUBLIC_OPERATOR_NAME"],
  [{ operatorEmail: undefined }, "EXPO_PUBLIC_OPERATOR_EMAIL"],
])("a release configuration with %p is refused, naming %s", (overrides, variableName) => {
  expect(() => assertReleaseConfig({ ...VALID_CONFIG, ...overrides })).toThrow(variableName);
});

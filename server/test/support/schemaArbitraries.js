import fc from "fast-check";

export const PROPERTY_SEED = 20300304;

const TEXT_VALUES = [
  "",
  " ",
  "\0",
  "\ud800",
  "%",
  "\\",
  "'; --",
  "&|!:*()",
  "__proto__",
  "İı📎",
  "a".repeat(2000),
];
const PARAMETER_VALUES = [
  "NaN",
  "Infinity",
  "1e309",
  "1,2",
  "0,0,0,0",
  "-181,-91,181,91",
  "W10",
  "WzFlMzA5XQ",
];
const DATE_VALUES = ["0000-01-01T00:00:00Z", "2030-02-30T10:00:00Z", "2030-06-30T23:59:60Z"];
const JSON_VALUES = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, true, null, [], {}];

const boundaryValue = fc.constantFrom(
  ...TEXT_VALUES,
  ...PARAMETER_VALUES,
  ...DATE_VALUES,
  ...JSON_VALUES,
);
const anyValue = fc.oneof(boundaryValue, fc.jsonValue({ maxDepth: 2 }));

const timestamp = fc
  .date({ min: new Date("1000-01-01"), max: new Date("2999-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString());

function buildStringArbitrary({ format, pattern, minLength, maxLength }, ids) {
  if (format === "date-time") return timestamp;
  if (pattern?.includes("[0-9a-f]{8}")) return fc.constantFrom(...ids);
  return fc.oneof(
    fc.constantFrom("Ankara", "Çankaya", "123456", "user@example.com"),
    fc.string({ unit: "binary", minLength, maxLength }),
  );
}

function buildValidArbitrary(schema, ids) {
  const { minimum: min, maximum: max } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case "object": {
      const entries = Object.entries(schema.properties).map(([name, property]) => [
        name,
        buildNearlyValidArbitrary(property, ids),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case "array":
      return fc.array(buildNearlyValidArbitrary(schema.items, ids), { maxLength: 3 });
    case "integer":
      return fc.integer({ min, max });
    case "number":
      return fc.double({ min, max, noNaN: true });
    case "boolean":
      return fc.boolean();
    default:
      return buildStringArbitrary(schema, ids);
  }
}

/**
 * Generates values of an OpenAPI `schema` in which about one part in six is replaced by an
 * arbitrary value, so that some are refused and others reach the SQL. Ids are drawn from `ids`.
 */
export function buildNearlyValidArbitrary(schema, ids) {
  return fc.oneof(
    { arbitrary: buildValidArbitrary(schema, ids), weight: 5 },
    { arbitrary: anyValue, weight: 1 },
  );
}

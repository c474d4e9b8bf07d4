// Generates src/generated from server/openapi.yaml. With --check, fails if a file is stale instead.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { dereference } from "@apidevtools/json-schema-ref-parser";
import openapiTypescript, { astToString } from "openapi-typescript";
import { format, resolveConfig } from "prettier";

const DOCUMENT_PATH = "server/openapi.yaml";
const SCHEMA_DIRECTORY = "server/openapi";
const OUTPUT_DIRECTORY = "src/generated";
const FILE_HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate\`. Do not edit.`;
const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "maxItems"];

/** Returns the `[name, schema]` pairs of every file in `SCHEMA_DIRECTORY`, sorted by name. */
async function readSchemaEntries() {
  const fileNames = await readdir(SCHEMA_DIRECTORY);
  const documents = await Promise.all(
    fileNames.map((fileName) => dereference(`${SCHEMA_DIRECTORY}/${fileName}`)),
  );
  return documents
    .flatMap((document) => Object.entries(document.schemas ?? {}))
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, "en"));
}

function formatConstant(name, value) {
  const constantName = name.replace(/(?<=[a-z])(?=[A-Z])/g, "_").toUpperCase();
  return `export const ${constantName} = ${JSON.stringify(value)};`;
}

/** The schema `JobStatus` becomes the constant `JOB_STATUSES`. */
function generateEnums(schemaEntries) {
  return schemaEntries
    .filter(([, schema]) => schema.enum)
    .map(([name, schema]) => formatConstant(name + (name.endsWith("s") ? "es" : "s"), schema.enum))
    .join("\n\n");
}

/** Returns a `[field, limits]` pair for each property of `schema` that has a limit. */
function getFieldLimitEntries(schema) {
  return (schema.allOf ?? [schema])
    .flatMap((part) => Object.entries(part.properties ?? {}))
    .filter(([, property]) => LIMIT_KEYWORDS.some((keyword) => keyword in property))
    .map(([field, property]) => [
      field,
      Object.fromEntries(LIMIT_KEYWORDS.map((keyword) => [keyword, property[keyword]])),
    ]);
}

/** The schema `JobInput` becomes the constant `JOB_INPUT_LIMITS`. */
function generateFieldLimits(schemaEntries) {
  return schemaEntries
    .map(([name, schema]) => [name, getFieldLimitEntries(schema)])
    .filter(([, entries]) => entries.length > 0)
    .map(([name, entries]) => formatConstant(`${name}Limits`, Object.fromEntries(entries)))
    .join("\n\n");
}

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const schemaEntries = await readSchemaEntries();
const sourcesByFileName = {
  "api.d.ts": astToString(await openapiTypescript(pathToFileURL(DOCUMENT_PATH))),
  "enums.js": generateEnums(schemaEntries),
  "fieldLimits.js": generateFieldLimits(schemaEntries),
};

for (const [fileName, source] of Object.entries(sourcesByFileName)) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const prettierOptions = { ...(await resolveConfig(filepath)), filepath };
  const content = await format(`${FILE_HEADER}\n\n${source}`, prettierOptions);

  if (!options.check) {
    await writeFile(filepath, content);
  } else if ((await readFile(filepath, "utf8")) !== content) {
    console.error(`${filepath} does not match ${DOCUMENT_PATH}. Run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}

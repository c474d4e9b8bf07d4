// Exports the release bundles for iOS and Android into dist/ and checks their content and size.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpoCommand } from "./expoCli.mjs";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE = /^\/(dev|e2e|server|test)\//;

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

function checkBundle(platform, fileName) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, fileName));
  const { sources } = readOutputJson(`${fileName}.map`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert.match(fileName, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode.`);
  assert.ok(
    sources.includes("/src/app/App.jsx"),
    "Source map paths do not start at the repository root.",
  );
  assert.deepEqual(
    forbiddenSources,
    [],
    `The ${platform} bundle contains ${forbiddenSources.join(", ")}.`,
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}

runExpoCommand(["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);

const { fileMetadata } = readOutputJson("metadata.json");
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform].bundle);

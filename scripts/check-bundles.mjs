// @ts-check
// Checks the output of `expo export --source-maps` in mobile/dist.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

const OUTPUT_DIRECTORY = new URL("../mobile/dist/", import.meta.url);
const MAX_BYTECODE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/mobile\/(dev|screenshots|test)\//;

/** @param {string} fileName */
function readJson(fileName) {
  return JSON.parse(readFileSync(new URL(fileName, OUTPUT_DIRECTORY), "utf8"));
}

for (const platform of ["android", "ios"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  /** @type {{sources: string[]}} */
  const { sources } = readJson(`${bundle}.map`);
  const bytecode = readFileSync(new URL(bundle, OUTPUT_DIRECTORY));
  const size = bytecode.length;
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);

  // The pattern relies on this path format.
  assert(sources.includes("/mobile/index.ts"), `${bundle}.map does not list /mobile/index.ts.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(developmentSources.length === 0, `${bundle} contains ${developmentSources.join(", ")}.`);
  // Only NativeWind's compiled rules contain this string. An export without them still succeeds.
  assert(bytecode.includes("--color-primary-tint"), `${bundle} contains no compiled styles.`);
  assert(size <= MAX_BYTECODE_BYTES, `${bundle} has ${size} bytes, over ${MAX_BYTECODE_BYTES}.`);
}

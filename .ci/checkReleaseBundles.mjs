// Usage: node .ci/checkReleaseBundles.mjs EXPORT_DIRECTORY
// Prints the size of each Hermes bundle, and fails if its source map lists a file of dev/, test/ or e2e/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(?:dev|test|e2e)\//;

const exportDirectory = process.argv[2];
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode.`);

  const { sources } = readJson(`${bundlePath}.map`);
  // Guards the check below against a change in the format of source paths.
  assert.ok(sources.includes('/src/App.js'), `The ${platform} source map does not list /src/App.js.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} release bundle contains development files.`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, none from dev/`);
}

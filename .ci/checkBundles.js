// Usage: node .ci/checkBundles.js EXPORT_DIRECTORY, after `expo export --source-maps`.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|test)\/|\.test\.js$|node_modules\/react-native-web\//;

const exportDirectory = process.argv[2];
const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(exportDirectory, fileName)));

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = fs.statSync(path.join(exportDirectory, bundle)).size;

  assert(
    sources.some((source) => /^\/?App\.js$/.test(source)),
    'source paths must be relative to the project root',
  );
  assert.deepStrictEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${bundle} must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
  );
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);
}

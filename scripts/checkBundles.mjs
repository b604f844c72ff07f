// Exports the Android and iOS production bundles, and fails when one is too large or contains a
// module of dev/ or tests/. As in a release build, debug tables go to a source map.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const exportArguments = [
  'export',
  '--platform=android',
  '--platform=ios',
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
];
execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...exportArguments], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(process.cwd(), ''),
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  if (!sources.some((source) => /^\/?src\/App\.jsx$/.test(source))) {
    throw new Error(`The source map of platform=${platform} does not list project-relative paths`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${developmentSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`byteCount=${byteCount} exceeds ${MAX_BUNDLE_BYTES} on platform=${platform}`);
  }
}

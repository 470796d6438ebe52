// Exports the production bundles to dist/ and checks their modules and sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = { bytecode: 5.0, assets: 2.8 };
// Source maps list the repository's modules by their path from its root, as in "/src/App.tsx".
const ENTRY_MODULE = '/index.tsx';
const FORBIDDEN_MODULE = /^\/(dev|test|e2e)\/|^\/(?!node_modules\/).*\/__tests__\//;

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function sumMegabytes(fileNames) {
  const sizes = [...new Set(fileNames)].map(
    (name) => statSync(path.join(OUTPUT_DIRECTORY, name)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

function findModuleErrors({ bundle }) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes(ENTRY_MODULE)) {
    return [`the source map does not list ${ENTRY_MODULE}, so its paths cannot be checked`];
  }
  return sources
    .filter((source) => FORBIDDEN_MODULE.test(source))
    .map((source) => `the bundle contains the development module ${source}`);
}

function measureMegabytes({ bundle, assets }) {
  return {
    bytecode: sumMegabytes([bundle]),
    assets: sumMegabytes(assets.map((asset) => asset.path)),
  };
}

function findSizeErrors(megabytes) {
  return Object.entries(MAX_MEGABYTES)
    .filter(([part, limit]) => megabytes[part] > limit)
    .map(([part, limit]) => `the ${part} size exceeds ${limit} MB`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformOptions],
  { stdio: 'inherit' },
);

const { fileMetadata } = readJson('metadata.json');
for (const platform of PLATFORMS) {
  const megabytes = measureMegabytes(fileMetadata[platform]);
  console.log(
    `${platform}: bytecode ${megabytes.bytecode.toFixed(2)} MB, assets ${megabytes.assets.toFixed(2)} MB`,
  );
  for (const error of [...findModuleErrors(fileMetadata[platform]), ...findSizeErrors(megabytes)]) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}

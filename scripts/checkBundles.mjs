// Exports the release bundles for both platforms, prints their sizes and checks their contents.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './bundleRules.js';
import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment.mjs';

const OUTPUT_DIRECTORY = 'dist';

// A release needs these variables, and their values do not change the bundle.
const PLACEHOLDER_SETTINGS = {
  API_URL: 'https://api.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
};

const readOutputJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file)));
const getOutputSize = (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...PLACEHOLDER_SETTINGS },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const byteCount = getOutputSize(bundle);
  const assetByteCount = assets.reduce((sum, asset) => sum + getOutputSize(asset.path), 0);
  console.log(
    `${platform}: ${path.extname(bundle)} bundle ${formatMegabytes(byteCount)}, ` +
      `${assets.length} assets ${formatMegabytes(assetByteCount)}`,
  );

  const sourcePaths = readOutputJson(`${bundle}.map`).sources;
  for (const problem of findBundleProblems({ byteCount, sourcePaths })) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}

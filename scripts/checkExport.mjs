// Exports the production app for iOS and Android, and checks its contents and its size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const ANDROID_BUDGET_BYTES = 9_500_000;
// Each string occurs in a part of dev/ that the dev entry bundles, and nowhere in production code.
const DEV_ONLY_STRINGS = [
  'demo-kiezrun',
  'kiezrun-dev',
  'kiezrunDevice',
  'Test logins',
  'google-runner',
];

const resolveOutput = (filePath) => path.join(OUTPUT_DIRECTORY, filePath);
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

execFileSync(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT_DIRECTORY],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'inherit' },
);

const { fileMetadata } = JSON.parse(readFileSync(resolveOutput('metadata.json'), 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const bytecode = readFileSync(resolveOutput(bundle));
  const assetBytes = assets.reduce(
    (sum, asset) => sum + statSync(resolveOutput(asset.path)).size,
    0,
  );
  const totalBytes = bytecode.length + assetBytes;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)} (bytecode ${formatMegabytes(bytecode.length)}, assets ${formatMegabytes(assetBytes)})`,
  );

  for (const devString of DEV_ONLY_STRINGS.filter((text) => bytecode.includes(text))) {
    reportFailure(`The ${platform} bundle contains "${devString}", which belongs to dev/.`);
  }
  if (platform === 'android' && totalBytes > ANDROID_BUDGET_BYTES) {
    reportFailure(
      `The android export exceeds its budget of ${formatMegabytes(ANDROID_BUDGET_BYTES)}.`,
    );
  }
}

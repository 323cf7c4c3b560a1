/** Exports the iOS and Android release bundles, and fails if they contain a module from dev/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['ios', 'android'];

function readSourcePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://ranzen.example', ...process.env } },
);

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The source map of platform=${platform} does not list /src/App.tsx`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (devPaths.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${devPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}

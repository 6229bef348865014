/** Exports the iOS and Android bundles, and fails if one is too large or holds code from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './server/environment';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function exportBundles(): ExportMetadata {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.lotwise.example' },
      stdio: 'inherit',
    },
  );
  return readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
}

function checkBundle(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} must be under ${MAX_BUNDLE_BYTES} bytes, got ${size}`);
  }
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // The second check relies on source paths that start at the project root.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundlePath} must list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} must hold nothing from dev/, got ${devSources.join(', ')}`);
  }
  console.log(`${path.relative(OUTPUT_DIRECTORY, bundlePath)}: ${size} bytes, nothing from dev/`);
}

for (const { bundle } of Object.values(exportBundles().fileMetadata)) {
  checkBundle(path.join(OUTPUT_DIRECTORY, bundle));
}

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts)\/|^\/src\/(.+\/)?testing\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.example', ...process.env } }
  );
}

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

/** Throws if the production bundle of `platform` contains development or test code. */
function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);

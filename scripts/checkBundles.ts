import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

// A source map lists every file in its bundle, so it shows whether development code got in.
const BUNDLE_DIRECTORIES = [
  'server/dist',
  'mobile/dist/_expo/static/js/web',
  'mobile/.cache/phone-bundles/_expo/static/js/android',
  'mobile/.cache/phone-bundles/_expo/static/js/ios',
];

function isDevelopmentSource(source: string): boolean {
  return !source.includes('node_modules/') && /(^|\/)(dev|test|bench)\//.test(source);
}

async function readBundledSources(directory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMap = JSON.parse(await readFile(path.join(directory, fileName), 'utf8')) as {
      sources: string[];
    };
    sources.push(...sourceMap.sources);
  }
  return sources;
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = await readBundledSources(directory);
  if (sources.length === 0) throw new Error(`${directory} has no source map`);
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(`${directory} bundles development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${directory}: ${sources.length} sources, none from dev/, test/ or bench/`);
}

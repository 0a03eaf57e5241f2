import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'output/bundles';
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJsonFile<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/app/app-root.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/app-root.tsx`);
  }

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains tooling sources: ${toolingSources.join(', ')}`,
    );
  }

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== 1) {
    throw new Error(`The ${platform} export must contain 1 font, found ${fontCount}`);
  }

  const { size: byteCount } = statSync(path.join(EXPORT_DIRECTORY, bundle));
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} sources`);
}

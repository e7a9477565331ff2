import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const MAX_SIZE_MB = 6;
const BYTES_PER_MB = 1_000_000;

/** Source maps list paths from the project root, with a leading slash. */
const RELEASE_ENTRY = '/index.ts';
const DEV_DIRECTORY = '/dev/';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Checks one platform's bundle in the output of `expo export --source-maps`. */
export function inspectBundle(outputDirectory: string, platform: 'ios' | 'android') {
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;

  const errors = sources
    .filter((source) => source.startsWith(DEV_DIRECTORY))
    .map((source) => `The bundle includes ${source}`);
  // This also detects a change of the path format, which would hide the files of dev/.
  if (!sources.includes(RELEASE_ENTRY)) errors.push(`The source map lacks ${RELEASE_ENTRY}`);
  if (path.extname(bundlePath) !== '.hbc') errors.push('The bundle is not Hermes bytecode');
  if (sizeMb > MAX_SIZE_MB) errors.push(`The bundle exceeds ${MAX_SIZE_MB} MB`);
  return { sizeMb, sourceCount: sources.length, errors };
}

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { listProjectFiles, PROJECT_ROOT, readProjectFile, runExpoTool } from './project';

const appleModuleSchema = z.object({
  packageName: z.string(),
  modules: z.array(z.object({ class: z.string() })),
});

const androidModuleSchema = z.object({
  packageName: z.string(),
  projects: z
    .array(z.looseObject({ modules: z.array(z.object({ classifier: z.string() })) }))
    .default([]),
});

function resolveModules<T>(platform: string, moduleSchema: z.ZodType<T>): T[] {
  const args = ['resolve', '--platform', platform, '--json'];
  const output: unknown = JSON.parse(runExpoTool('autolinking', args, PROJECT_ROOT));
  return z.object({ modules: z.array(moduleSchema) }).parse(output).modules;
}

const appleModules = resolveModules('apple', appleModuleSchema);
const androidModules = resolveModules('android', androidModuleSchema);

function findAndroidProject(name: string) {
  return androidModules.find(({ packageName }) => packageName === name)?.projects[0];
}

const moduleNames = readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

describe.each(moduleNames)('autolinking of modules/%s', (name) => {
  it('finds a class that the Swift sources declare', () => {
    const appleModule = appleModules.find(({ packageName }) => packageName === name);
    const sources = listProjectFiles(`modules/${name}/ios`, /\.swift$/).map(readProjectFile);

    expect(sources.join().match(/(?<=class )\w+(?=: Module)/g)).toContain(
      appleModule?.modules[0]?.class,
    );
  });

  it('finds a class that has a Kotlin source file', () => {
    const classPath = String(findAndroidProject(name)?.modules[0]?.classifier).replaceAll('.', '/');
    const sourceDirectory = `modules/${name}/android/src/main/java`;

    expect(listProjectFiles(sourceDirectory, /\.kt$/)).toContain(
      path.join(sourceDirectory, `${classPath}.kt`),
    );
  });
});

describe('autolinking of expo-speech-recognition', () => {
  it('uses no prebuilt Android artifact, which would lack the patch', () => {
    expect(findAndroidProject('expo-speech-recognition')).not.toHaveProperty('publication');
  });
});

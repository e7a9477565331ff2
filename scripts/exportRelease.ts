/**
 * Exports both platforms to Hermes bytecode in dist/ and prints the sizes. Fails if a bundle is too
 * large or holds a file from dev/.
 */
import { execSync } from 'node:child_process';

import { inspectBundle } from './inspectBundle';

const OUTPUT_DIRECTORY = 'dist';

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of ['ios', 'android'] as const) {
  const { sizeMb, sourceCount, errors } = inspectBundle(OUTPUT_DIRECTORY, platform);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode from ${sourceCount} source files`);
  for (const error of errors) console.error(`${platform}: ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium on `PATH`. */
export function findChromium(): string {
  const environment: NodeJS.Dict<string> = process.env;
  if (environment.CHROMIUM_PATH) return environment.CHROMIUM_PATH;
  const executablePath = (environment.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

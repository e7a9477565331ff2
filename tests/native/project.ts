import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Returns the project-relative paths of the files under `directory` that match `pattern`. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath));
}

/** Runs one of Expo's executables offline and returns its standard output. */
export function runExpoTool(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

import { listProjectFiles, readProjectFile } from './project';

const LIBRARY_DIRECTORY = 'node_modules/expo-speech-recognition';

function readSources(directory: string, pattern: RegExp): string {
  return listProjectFiles(`${LIBRARY_DIRECTORY}/${directory}`, pattern)
    .map(readProjectFile)
    .join('\n');
}

const swiftSource = readSources('ios', /\.swift$/);
const kotlinSource = readSources('android/src/main', /\.kt$/);

describe('the installed expo-speech-recognition', () => {
  it('returns before it builds an iOS request for a locale without an on-device model', () => {
    expect(swiftSource).toMatch(
      /guard recognizer\.supportsOnDeviceRecognition else \{[^}]+return\s+\}\s+do \{\s+let request =/,
    );
  });

  it('requires on-device recognition in every iOS request', () => {
    expect(swiftSource.match(/request\.requiresOnDeviceRecognition = .+/g)).toEqual([
      'request.requiresOnDeviceRecognition = true',
    ]);
  });

  it('does not import the tracking framework', () => {
    expect(swiftSource.match(/^import .+/gm)).not.toContain('import AppTrackingTransparency');
  });

  it('returns from start below Android 13 or without the on-device option', () => {
    expect(kotlinSource).toMatch(
      /fun start\([^}]+SDK_INT < \S+TIRAMISU \|\| options\.requiresOnDeviceRecognition != true\) \{[^}]+return\s+\}/,
    );
  });

  it('logs no transcript or contextual string on Android', () => {
    expect(
      kotlinSource.match(/\blog\b.*\$\{?(resultsList|nonEmptyStrings|strings).*/gi),
    ).toBeNull();
  });
});

import { listProjectFiles, readProjectFile } from './project';

const NATIVE_FUNCTION_PATTERN = /(?<=Function\(")\w+/g;

/** A member of the declared module type, with the doc comment that directly precedes it. */
const DECLARED_FUNCTION_PATTERN = /^(?: {2}\/\*\*([^/]*)\*\/\n)? {2}(\w+)(?:: )?\(/gm;

const PLATFORMS = [
  { directory: 'ios', excludedLabel: 'Android only' },
  { directory: 'android', excludedLabel: 'iOS only' },
];

describe.each([
  { path: 'modules/speech-support', name: 'SpeechSupport' },
  { path: 'modules/store-billing', name: 'StoreBilling' },
])('$path', ({ path, name }) => {
  const declaration = readProjectFile(`${path}/index.ts`);

  it(`requires the native module ${name}`, () => {
    expect(declaration).toContain(`requireNativeModule<${name}Module>('${name}')`);
  });

  describe.each(PLATFORMS)('on $directory', ({ directory, excludedLabel }) => {
    const source = listProjectFiles(`${path}/${directory}`, /Module\.(kt|swift)$/)
      .map(readProjectFile)
      .join('\n');

    it(`registers the name ${name}`, () => {
      expect(source).toContain(`Name("${name}")`);
    });

    it('defines exactly the functions that index.ts declares for the platform', () => {
      const declaredNames = [...declaration.matchAll(DECLARED_FUNCTION_PATTERN)]
        .filter(([, comment]) => !comment?.includes(excludedLabel))
        .map(([, , functionName]) => functionName);

      expect(source.match(NATIVE_FUNCTION_PATTERN)).toEqual(declaredNames);
    });
  });
});

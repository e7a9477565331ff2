import { z } from 'zod';

import { decodeRecord, encodeRecord } from '../recordCodec';

/** Version 1 stored a string, version 2 an array, and version 3 stores an object. */
const TAGS = {
  kind: 'tags',
  schema: z.object({ tags: z.array(z.string()) }),
  migrations: [(data: unknown) => [data], (data: unknown) => ({ tags: data })],
};

describe('encodeRecord', () => {
  it('writes the current version', () => {
    expect(encodeRecord(TAGS, { tags: ['a'] })).toBe('{"version":3,"data":{"tags":["a"]}}');
  });

  it('throws for a record that could not be read back', () => {
    expect(() => encodeRecord({ kind: 'count', schema: z.int() }, NaN)).toThrow();
  });
});

describe('decodeRecord', () => {
  it.each([
    '{"version":1,"data":"a"}',
    '{"version":2,"data":["a"]}',
    '{"version":3,"data":{"tags":["a"]}}',
  ])('migrates %s to the current version', (value) => {
    expect(decodeRecord(TAGS, value)).toEqual({ tags: ['a'] });
  });

  it.each([
    '',
    'null',
    '{"tags":["a"]}',
    '{"version":3,"data":{}}',
    '{"version":4,"data":{"tags":["a"]}}',
  ])('returns null for "%s"', (value) => {
    expect(decodeRecord(TAGS, value)).toBeNull();
  });
});

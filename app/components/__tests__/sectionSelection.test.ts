import { formatSectionRange, toggleSection } from '../sectionSelection';

it.each([
  [null, 'Whole text'],
  [{ start: 2, end: 3 }, 'Section 3'],
  [{ start: 1, end: 4 }, 'Sections 2–4'],
])('formats the range %j as "%s"', (sectionRange, expectedLabel) => {
  expect(formatSectionRange(sectionRange)).toBe(expectedLabel);
});

it.each([
  ['selects a first section', null, 2, { start: 2, end: 3 }],
  ['extends the range forwards', { start: 1, end: 2 }, 3, { start: 1, end: 4 }],
  ['extends the range backwards', { start: 2, end: 3 }, 0, { start: 0, end: 3 }],
  ['removes the first section', { start: 1, end: 4 }, 1, { start: 2, end: 4 }],
  ['removes the last section', { start: 1, end: 4 }, 3, { start: 1, end: 3 }],
  ['keeps only an inner section', { start: 1, end: 4 }, 2, { start: 2, end: 3 }],
  ['clears a range of one section', { start: 2, end: 3 }, 2, null],
])('toggleSection %s', (_description, range, sectionIndex, expectedRange) => {
  expect(toggleSection(range, sectionIndex)).toEqual(expectedRange);
});

import { applyScores, buildSchedule } from './builders';
import { mergeSchedules } from '../mergeSchedules';

const base = applyScores(buildSchedule(), { '2026-03-01T10:00': 80 });
const older = applyScores(base, { '2026-03-02T10:00': 20 });
const newer = applyScores(base, { '2026-03-04T10:00': 80 });

describe('mergeSchedules', () => {
  it.each([
    ['imported', older, newer],
    ['local', newer, older],
  ])('keeps the %s state when it was graded last', (_side, local, imported) => {
    expect(mergeSchedules(local, imported)).toMatchObject({ reps: 2, dueAt: '2026-03-07' });
  });

  it('replaces a schedule that was never graded', () => {
    expect(mergeSchedules(buildSchedule(), newer)).toEqual(newer);
  });

  it('unites the logs by date', () => {
    const dates = mergeSchedules(older, newer).log.map(({ date }) => date);

    expect(dates).toEqual(['2026-03-01', '2026-03-02', '2026-03-04']);
  });

  it('changes nothing on a second import', () => {
    const merged = mergeSchedules(older, newer);

    expect(mergeSchedules(merged, newer)).toEqual(merged);
  });
});

import { buildText, buildTimedRun } from '@tests/support/builders';

import { applyScores, buildRun, buildSchedule, buildTalkAt } from './builders';
import { computeReadiness } from '../computeReadiness';

const input = {
  text: buildText(),
  schedule: buildSchedule(),
  recitations: [buildRun('2026-03-01T10:00', { scorePct: 80, durationSec: 50 })],
  timedRuns: [],
  today: '2026-03-01',
};
const inputWithSlot = { ...input, text: buildText({ slotSeconds: 60 }) };

describe('computeReadiness', () => {
  it.each([
    ['no run', []],
    ['a section run', [buildRun('2026-03-01T10:00', { sectionRange: { start: 0, end: 1 } })]],
    ['a run of an earlier revision', [buildRun('2026-03-01T10:00', { revisionId: 'revision-0' })]],
  ])('returns null after %s', (_description, recitations) => {
    expect(computeReadiness({ ...input, recitations })).toBeNull();
  });

  it('weights scores, timing and reviews 60, 25 and 15', () => {
    const schedule = applyScores(buildSchedule(), {
      '2026-03-01T10:00': 80,
      '2026-03-03T10:00': 80,
    });

    expect(computeReadiness({ ...inputWithSlot, schedule, today: '2026-03-03' })).toEqual({
      readinessPct: 81,
      scores: { valuePct: 80, weightPct: 60, runCount: 1 },
      timing: { valuePct: 100, weightPct: 25, durationSec: 50, slotSeconds: 60 },
      reviews: { valuePct: 50, weightPct: 15, onTimeCount: 1, reviewCount: 2 },
    });
  });

  it('leaves out the parts without data', () => {
    expect(computeReadiness(input)).toMatchObject({
      readinessPct: 80,
      timing: null,
      reviews: null,
    });
  });

  it('rescales the weights of the remaining parts', () => {
    expect(computeReadiness(inputWithSlot)).toMatchObject({
      readinessPct: 86,
      scores: { weightPct: 71 },
      timing: { weightPct: 29 },
    });
  });

  it('averages the last three scores by start time', () => {
    const recitations = [
      buildRun('2026-03-01T13:00', { scorePct: 90 }),
      buildRun('2026-03-01T12:00', { scorePct: 70 }),
      buildRun('2026-03-01T11:00', { scorePct: 50 }),
      buildRun('2026-03-01T10:00', { scorePct: 10 }),
    ];

    expect(computeReadiness({ ...input, recitations })?.scores.valuePct).toBe(70);
  });
});

describe('the timing part', () => {
  it.each([
    [60, 100],
    [70, 83],
    [150, 0],
  ])('rates a last run of %d s in a 60 s slot as %d', (durationSec, expectedPct) => {
    const timedRuns = [buildTimedRun({ durationSec })];

    expect(computeReadiness({ ...inputWithSlot, timedRuns })?.timing?.valuePct).toBe(expectedPct);
  });

  it('uses a recitation that ended after the last Timer run', () => {
    const timedRuns = [buildTimedRun({ endedAt: '2026-02-20T10:00:00.000Z' })];

    expect(computeReadiness({ ...inputWithSlot, timedRuns })?.timing?.durationSec).toBe(50);
  });

  it('ignores a Timer run of an earlier revision', () => {
    const timedRuns = [buildTimedRun({ revisionId: 'revision-0' })];

    expect(computeReadiness({ ...inputWithSlot, timedRuns })?.timing?.durationSec).toBe(50);
  });

  it('ignores a recitation that did not reach the last line', () => {
    const recitations = [buildRun('2026-03-01T10:00', { reachedLastLine: false })];

    expect(computeReadiness({ ...inputWithSlot, recitations })?.timing).toBeNull();
  });
});

describe('the reviews part', () => {
  it.each([
    ['2026-03-01T23:59', 100],
    ['2026-03-02T00:01', 0],
  ])('rates a review due on 2026-03-01 and done at %s as %d', (localTime, expectedPct) => {
    const schedule = applyScores(buildSchedule(), { [localTime]: 80 });

    const readiness = computeReadiness({ ...input, schedule, today: '2026-03-02' });

    expect(readiness?.reviews?.valuePct).toBe(expectedPct);
  });

  it('counts an overdue review as late', () => {
    const readiness = computeReadiness({ ...input, today: '2026-03-02' });

    expect(readiness?.reviews).toMatchObject({ onTimeCount: 0, reviewCount: 1 });
  });

  it('does not count a run before the due day as a review', () => {
    const notDue = buildSchedule({ intervalDays: 8, dueAt: '2026-03-09' });
    const schedule = applyScores(notDue, { '2026-03-01T10:00': 80 });

    expect(computeReadiness({ ...input, schedule })?.reviews).toBeNull();
  });

  it('does not let a review become overdue after the talk', () => {
    const text = buildText({ talkAt: buildTalkAt('2026-03-01') });

    expect(computeReadiness({ ...input, text, today: '2026-04-01' })?.reviews).toBeNull();
  });
});

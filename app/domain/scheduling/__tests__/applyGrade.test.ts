import fc from 'fast-check';

import { applyScores, buildRun, buildSchedule, buildTalkAt } from './builders';
import { reviewScheduleSchema } from '../../records/schedule';
import { applyPracticeGrade, applyRecitationGrade } from '../applyGrade';
import { createSchedule } from '../createSchedule';
import { addDays } from '../localDate';

const newSchedule = buildSchedule();
const matureSchedule = buildSchedule({ reps: 3, intervalDays: 8, dueAt: '2026-03-09' });
const practiceOnFirstDay = { today: '2026-03-01', talkAt: null };

describe('createSchedule', () => {
  it('starts with ease 2.5, due on the day of creation', () => {
    expect(createSchedule('text-1', '2026-05-04')).toMatchObject({
      ease: 2.5,
      dueAt: '2026-05-04',
    });
  });
});

describe('applyRecitationGrade', () => {
  it.each([
    [100, 2.6, 1],
    [90, 2.6, 1],
    [89, 2.5, 1],
    [75, 2.5, 1],
    [74, 2.36, 1],
    [60, 2.36, 1],
    [59, 1.96, 0],
  ])('turns scorePct %d into ease %d and reps %d', (scorePct, ease, reps) => {
    expect(applyScores(newSchedule, { '2026-03-01T10:00': scorePct })).toMatchObject({
      ease,
      reps,
    });
  });

  it('runs the intervals 1, 3, then intervalDays times ease', () => {
    const first = applyScores(newSchedule, { '2026-03-01T10:00': 80 });
    const second = applyScores(first, { '2026-03-02T10:00': 80 });
    const third = applyScores(second, { '2026-03-05T10:00': 80 });

    expect([first.dueAt, second.dueAt, third.dueAt]).toEqual([
      '2026-03-02',
      '2026-03-05',
      '2026-03-13',
    ]);
  });

  it.each([
    [2.75, 100, 2.8],
    [1.5, 10, 1.3],
  ])('clamps ease %d after scorePct %d to %d', (ease, scorePct, expectedEase) => {
    expect(applyScores(buildSchedule({ ease }), { '2026-03-01T10:00': scorePct }).ease).toBe(
      expectedEase,
    );
  });

  it('counts five passing runs in one evening as one step', () => {
    const schedule = applyScores(newSchedule, {
      '2026-03-01T19:00': 95,
      '2026-03-01T19:10': 95,
      '2026-03-01T19:20': 95,
      '2026-03-01T19:30': 95,
      '2026-03-01T19:40': 95,
    });

    expect(schedule).toMatchObject({ reps: 1, intervalDays: 1, ease: 2.6, dueAt: '2026-03-02' });
  });

  it('does not advance a text that is not due', () => {
    const schedule = applyScores(matureSchedule, { '2026-03-04T10:00': 100 });

    expect(schedule).toMatchObject({ reps: 3, intervalDays: 8, ease: 2.5, dueAt: '2026-03-09' });
  });

  it('resets the interval on a failing grade when the text is not due', () => {
    const schedule = applyScores(matureSchedule, { '2026-03-04T10:00': 40 });

    expect(schedule).toMatchObject({ reps: 0, intervalDays: 1, dueAt: '2026-03-05' });
  });

  it('resets the interval on a failing grade that follows a passing one', () => {
    const schedule = applyScores(matureSchedule, {
      '2026-03-09T10:00': 95,
      '2026-03-09T11:00': 40,
    });

    expect(schedule).toMatchObject({ reps: 0, intervalDays: 1, dueAt: '2026-03-10' });
  });

  it('lowers ease at most once a day', () => {
    const schedule = applyScores(newSchedule, { '2026-03-01T10:00': 20, '2026-03-01T11:00': 30 });

    expect(schedule.ease).toBe(1.96);
  });

  it('ignores a section run', () => {
    const recitation = buildRun('2026-03-01T10:00', { sectionRange: { start: 0, end: 1 } });

    expect(applyRecitationGrade(newSchedule, { recitation, talkAt: null })).toBe(newSchedule);
  });

  it('grades a run that crosses midnight on the day that it ends', () => {
    const recitation = buildRun('2026-03-01T23:58', { durationSec: 300 });

    expect(applyRecitationGrade(newSchedule, { recitation, talkAt: null }).dueAt).toBe(
      '2026-03-03',
    );
  });

  it('replaces the grade of a rescored run', () => {
    const failed = applyScores(matureSchedule, { '2026-03-09T10:00': 59 });

    const rescored = applyScores(failed, { '2026-03-09T10:00': 75 });

    expect(rescored).toMatchObject({ reps: 4, intervalDays: 20, ease: 2.5, dueAt: '2026-03-29' });
  });

  it('ignores a rescored run after a later day was graded', () => {
    const schedule = applyScores(newSchedule, { '2026-03-01T10:00': 60, '2026-03-02T10:00': 95 });

    expect(applyScores(schedule, { '2026-03-01T10:00': 59 })).toBe(schedule);
  });
});

describe('the cap at the talk date', () => {
  it.each([
    ['2026-04-30', '2026-03-29'],
    ['2026-03-15', '2026-03-14'],
    ['2026-03-10', '2026-03-10'],
    ['2026-03-09', '2026-03-10'],
    ['2026-03-08', '2026-03-29'],
  ])(
    'makes a text with a talk on %s, reviewed on 2026-03-09, due on %s',
    (talkDate, expectedDueAt) => {
      const schedule = applyScores(
        matureSchedule,
        { '2026-03-09T10:00': 80 },
        buildTalkAt(talkDate),
      );

      expect(schedule.dueAt).toBe(expectedDueAt);
    },
  );
});

describe('applyPracticeGrade', () => {
  it('applies grade 3 to a due text', () => {
    const schedule = applyPracticeGrade(newSchedule, practiceOnFirstDay);

    expect(schedule).toMatchObject({ reps: 1, ease: 2.36, dueAt: '2026-03-02' });
  });

  it('changes nothing when the text is not due', () => {
    expect(applyPracticeGrade(matureSchedule, practiceOnFirstDay)).toBe(matureSchedule);
  });

  it('changes nothing when applied twice', () => {
    const schedule = applyPracticeGrade(newSchedule, practiceOnFirstDay);

    expect(applyPracticeGrade(schedule, practiceOnFirstDay)).toBe(schedule);
  });

  it('changes nothing after a recitation on the same day', () => {
    const schedule = applyScores(newSchedule, { '2026-03-01T10:00': 20 });

    expect(applyPracticeGrade(schedule, practiceOnFirstDay)).toBe(schedule);
  });

  it.each([
    [95, { reps: 1, ease: 2.6 }],
    [20, { reps: 0, ease: 1.96 }],
  ])('is replaced by a recitation of %d percent on the same day', (scorePct, expectedState) => {
    const practiced = applyPracticeGrade(newSchedule, practiceOnFirstDay);

    expect(applyScores(practiced, { '2026-03-01T20:00': scorePct })).toMatchObject(expectedState);
  });
});

describe('any sequence of recitations', () => {
  const runsArbitrary = fc.array(fc.record({ dayGap: fc.nat(4000), scorePct: fc.nat(100) }));

  function listSteps(runs: { dayGap: number; scorePct: number }[]) {
    let date = '2026-03-01';
    let schedule = newSchedule;
    return runs.map(({ dayGap, scorePct }, runIndex) => {
      date = addDays(date, dayGap);
      const recitation = buildRun(`${date}T12:00`, { id: `run-${runIndex}`, scorePct });
      schedule = applyRecitationGrade(schedule, { recitation, talkAt: null });
      return { schedule, recitation };
    });
  }

  it('yields a valid record', () => {
    const property = fc.property(runsArbitrary, (runs) => {
      for (const { schedule } of listSteps(runs)) {
        expect(reviewScheduleSchema.parse(schedule)).toEqual(schedule);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('is unchanged when a grade is applied twice', () => {
    const property = fc.property(runsArbitrary, (runs) => {
      for (const { schedule, recitation } of listSteps(runs)) {
        expect(applyRecitationGrade(schedule, { recitation, talkAt: null })).toEqual(schedule);
      }
    });
    fc.assert(property, { seed: 2 });
  });
});

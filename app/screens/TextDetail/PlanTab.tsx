import { formatStudyStep } from '@/components/formatStudyStep';
import { Card, Icon, IconTile, ListGroup, ListRow, Row, size, Stack, Text } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { TextRecord } from '@/domain/records/text';
import { isTalkDone } from '@/domain/scheduling/countdown';
import type { StudyStep } from '@/domain/studyPlan/types';
import { sumBy } from '@/domain/sumBy';
import { useStartStudyStep } from '@/hooks/useStartStudyStep';
import { getParsedText } from '@/stores/getParsedText';

import { DaysAhead } from './DaysAhead';
import { TOOL_DISPLAYS } from './toolDisplays';
import { useStudyPlan } from './useStudyPlan';

export function PlanTab({ entry, now }: { entry: LibraryEntry; now: Date }) {
  const { text } = entry;
  const { todaySteps, daysAhead } = useStudyPlan(entry, now);
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <Row gap="md" justify="space-between">
          <Text role="heading" variant="section">
            Today
          </Text>
          {todaySteps.length > 0 && <RemainingTime steps={todaySteps} />}
        </Row>
        {todaySteps.length > 0 ? (
          <ListGroup>
            {todaySteps.map((step, index) => (
              <StepRow key={index} text={text} step={step} />
            ))}
          </ListGroup>
        ) : (
          <Card>
            <Text color="secondary">
              {isTalkDone(text.talkAt, now)
                ? 'Your talk is done, so there is nothing to plan.'
                : 'Nothing to do today. You know this one.'}
            </Text>
          </Card>
        )}
      </Stack>
      {daysAhead.length > 0 && <DaysAhead days={daysAhead} text={text} now={now} />}
    </Stack>
  );
}

function RemainingTime({ steps }: { steps: readonly StudyStep[] }) {
  const remainingMinutes = sumBy(steps, ({ isDone, minutes }) => (isDone ? 0 : minutes));
  return (
    <Text variant="smallStrong" color={remainingMinutes === 0 ? 'success' : 'secondary'}>
      {remainingMinutes === 0 ? 'All done' : `${remainingMinutes} min to go`}
    </Text>
  );
}

function StepRow({ text, step }: { text: TextRecord; step: StudyStep }) {
  const startStudyStep = useStartStudyStep();
  const { label, icon, color } = TOOL_DISPLAYS[step.tool];
  return (
    <ListRow
      title={formatStudyStep(step, getParsedText(text))}
      subtitle={`${label} · ${step.isDone ? 'Done' : `${step.minutes} min`}`}
      leading={<IconTile icon={icon} color={color} />}
      trailing={
        step.isDone ? (
          <Icon name="checkmarkCircle" size={size.iconLarge} color="success" />
        ) : undefined
      }
      onPress={() => startStudyStep(text, step)}
    />
  );
}

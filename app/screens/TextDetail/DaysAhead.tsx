import { formatRelativeDay } from '@/components/formatDay';
import { formatStudyStep } from '@/components/formatStudyStep';
import { Badge, Card, Row, Stack, Text } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import type { StudyDay } from '@/domain/studyPlan/types';
import { sumBy } from '@/domain/sumBy';
import { getParsedText } from '@/stores/getParsedText';

import { mergeAdjacentSteps } from './mergeAdjacentSteps';

interface DaysAheadProps {
  days: readonly StudyDay[];
  text: TextRecord;
  now: Date;
}

export function DaysAhead({ days, text, now }: DaysAheadProps) {
  const parsedText = getParsedText(text);
  return (
    <Stack gap="sm">
      <Text role="heading" variant="section">
        Days ahead
      </Text>
      <Card gap="lg">
        {days.map(({ date, steps }) => (
          <Stack key={date} accessible gap="xxs">
            <Row gap="sm">
              <Row flex={1} gap="sm" wraps>
                <Text variant="bodyStrong">{formatRelativeDay(date, now)}</Text>
                {date === text.talkAt?.date && (
                  <Badge label="Talk day" icon="star" fill="warning" />
                )}
              </Row>
              <Text variant="small" color="secondary">
                {`${sumBy(steps, ({ minutes }) => minutes)} min`}
              </Text>
            </Row>
            <Text variant="small" color="secondary">
              {mergeAdjacentSteps(steps)
                .map((step) => formatStudyStep(step, parsedText))
                .join('\n')}
            </Text>
          </Stack>
        ))}
      </Card>
      <Text variant="caption" color="secondary">
        The plan adjusts to how you do, and to any day you miss.
      </Text>
    </Stack>
  );
}

import { memo } from 'react';

import { formatRelativeDay } from '@/components/formatDay';
import { IconTile, ListGroup, ListRow, Stack, Text } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getWeekAhead } from '@/domain/scheduling/reviewQueue';
import { useRootNavigation } from '@/routes';

import { WeekStrip } from './WeekStrip';
import { listUpcomingEvents } from './listUpcomingEvents';

const MAX_EVENT_COUNT = 6;

const EVENT_DISPLAYS = {
  review: { label: 'Review', icon: 'repeat', color: 'blue' },
  talk: { label: 'Talk', icon: 'star', color: 'yellow' },
} as const;

interface WeekAheadProps {
  entries: readonly LibraryEntry[];
  now: Date;
}

export const WeekAhead = memo(function WeekAhead({ entries, now }: WeekAheadProps) {
  const navigation = useRootNavigation();
  const events = listUpcomingEvents(entries, now).slice(0, MAX_EVENT_COUNT);
  return (
    <Stack gap="xl">
      <Stack gap="md">
        <Text role="heading" variant="section">
          This week
        </Text>
        <WeekStrip days={getWeekAhead(entries, now)} />
      </Stack>
      {events.length > 0 && (
        <Stack gap="md">
          <Text role="heading" variant="section">
            Coming up
          </Text>
          <ListGroup>
            {events.map(({ kind, date, text }) => {
              const { label, icon, color } = EVENT_DISPLAYS[kind];
              return (
                <ListRow
                  key={`${kind}:${text.id}`}
                  title={text.title}
                  maxTitleLineCount={2}
                  subtitle={`${label} · ${formatRelativeDay(date, now)}`}
                  leading={<IconTile icon={icon} color={color} />}
                  onPress={() => navigation.navigate('TextDetail', { textId: text.id })}
                />
              );
            })}
          </ListGroup>
        </Stack>
      )}
    </Stack>
  );
});

import { formatSectionRange } from '@/components/sectionSelection';
import { BottomSheet, IconTile, ListRow, Stack, Text } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { TOOL_DISPLAYS } from './toolDisplays';

interface SectionSheetProps {
  isOpen: boolean;
  text: TextRecord;
  sectionIndex: number;
  onClose: () => void;
}

export function SectionSheet({ isOpen, text, sectionIndex, onClose }: SectionSheetProps) {
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const params = { textId: text.id, sectionRange: { start: sectionIndex, end: sectionIndex + 1 } };

  const tools = [
    {
      ...TOOL_DISPLAYS.practice,
      subtitle: 'Hide words and recall them',
      openTool: () => navigation.navigate('Practice', params),
    },
    {
      ...TOOL_DISPLAYS.readBack,
      subtitle: 'Hear it read aloud',
      openTool: () => navigation.navigate('ReadBack', params),
    },
    {
      ...TOOL_DISPLAYS.recite,
      subtitle: 'Say it and get a score',
      openTool: () => startLimitedAction({ type: 'recite', params }),
    },
  ];

  return (
    <BottomSheet isOpen={isOpen} title={formatSectionRange(params.sectionRange)} onClose={onClose}>
      <Text color="secondary" numberOfLines={2}>
        {getParsedText(text).sections[sectionIndex]?.title}
      </Text>
      <Stack>
        {tools.map(({ label, icon, color, subtitle, openTool }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={subtitle}
            aria-label={`${label} section ${sectionIndex + 1}`}
            leading={<IconTile icon={icon} color={color} />}
            onPress={() => {
              onClose();
              openTool();
            }}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}

import { formatSectionRange } from '@/components/sectionSelection';
import { BottomSheet, IconTile, ListRow, Stack, Text } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { TOOL_DISPLAYS, type ToolDisplay } from './toolDisplays';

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

  const renderTool = (
    { label, icon, color }: ToolDisplay,
    subtitle: string,
    openTool: () => void,
  ) => (
    <ListRow
      title={label}
      subtitle={subtitle}
      aria-label={`${label} section ${sectionIndex + 1}`}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => {
        onClose();
        openTool();
      }}
    />
  );

  return (
    <BottomSheet isOpen={isOpen} title={formatSectionRange(params.sectionRange)} onClose={onClose}>
      <Text color="secondary" align="left" numberOfLines={2}>
        {getParsedText(text).sections[sectionIndex]?.title}
      </Text>
      <Stack>
        {renderTool(TOOL_DISPLAYS.practice, 'Hide words and recall them', () =>
          navigation.navigate('Practice', params),
        )}
        {renderTool(TOOL_DISPLAYS.readBack, 'Hear it read aloud', () =>
          navigation.navigate('ReadBack', params),
        )}
        {renderTool(TOOL_DISPLAYS.recite, 'Say it and get a score', () =>
          startLimitedAction({ type: 'recite', params }),
        )}
      </Stack>
    </BottomSheet>
  );
}

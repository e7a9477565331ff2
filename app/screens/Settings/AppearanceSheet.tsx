import { View } from 'react-native';

import { usePassageTextStyle } from '@/components/PassageView/usePassageTextStyle';
import { TextSizeControl } from '@/components/TextSizeControl';
import { BottomSheet, RadioRow, Text } from '@/design-system';
import { type Settings, settingsSchema } from '@/domain/records/settings';

export const THEME_LABELS: Record<Settings['theme'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

interface AppearanceSheetProps {
  isOpen: boolean;
  selectedTheme: Settings['theme'];
  onSelect: (theme: Settings['theme']) => void;
  onClose: () => void;
}

export function AppearanceSheet({
  isOpen,
  selectedTheme,
  onSelect,
  onClose,
}: AppearanceSheetProps) {
  const passageTextStyle = usePassageTextStyle();
  return (
    <BottomSheet isOpen={isOpen} title="Appearance" onClose={onClose}>
      <View role="radiogroup" aria-label="Theme">
        {settingsSchema.shape.theme.options.map((theme) => (
          <RadioRow
            key={theme}
            title={THEME_LABELS[theme]}
            isSelected={theme === selectedTheme}
            onPress={() => onSelect(theme)}
          />
        ))}
      </View>
      <TextSizeControl />
      <Text variant="passage" align="center" style={passageTextStyle}>
        Say it by heart.
      </Text>
    </BottomSheet>
  );
}

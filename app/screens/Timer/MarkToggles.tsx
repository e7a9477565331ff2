import { StyleSheet } from 'react-native';

import { Button, Row, spacing } from '@/design-system';

import { WARNING_MARKS, type WarningMark } from './timerRules';

interface MarkTogglesProps {
  enabledMarks: readonly WarningMark[];
  onToggle: (mark: WarningMark) => void;
}

/** These stay neutral when they are on, so that only the dial's colour signals a mark. */
export function MarkToggles({ enabledMarks, onToggle }: MarkTogglesProps) {
  return (
    <Row gap="sm" justify="center" wraps>
      {WARNING_MARKS.map((mark) => (
        <Button
          key={mark}
          role="checkbox"
          aria-checked={enabledMarks.includes(mark)}
          label={`Warn at ${mark}%`}
          icon={enabledMarks.includes(mark) ? 'checkmark' : 'alertOff'}
          variant="secondary"
          isCompact
          onPress={() => onToggle(mark)}
          style={styles.toggle}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ toggle: { flexGrow: 1, paddingHorizontal: spacing.md } });

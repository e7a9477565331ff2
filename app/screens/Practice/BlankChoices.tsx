import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { radius, Row, size, spacing, Text, Touchable, useColors, useLayout } from '@/design-system';
import { createChoices } from '@/domain/hiding/createChoices';
import type { MaskOptions } from '@/domain/hiding/createMask';

import { useIsPanelCompact } from './useIsPanelCompact';
import { useSingleTap } from './useSingleTap';

interface BlankChoicesProps {
  options: MaskOptions;
  wordIndex: number;
  onAnswer: (wordIndex: number, isCorrect: boolean) => void;
}

export function BlankChoices({ options, wordIndex, onAnswer }: BlankChoicesProps) {
  const { background, border } = useColors().field;
  const { hasLargeText } = useLayout();
  const isCompact = useIsPanelCompact();
  const answerBlank = useSingleTap(onAnswer);
  const { parsedText, locale } = options;
  // A word that is blank in two rounds gets different choices in each.
  const seed = options.seed + options.round;
  const choices = useMemo(
    () => createChoices({ parsedText, locale, wordIndex, seed }),
    [parsedText, locale, wordIndex, seed],
  );

  return (
    <Row role="group" aria-label="Choices" wraps align="stretch" gap={isCompact ? 'xs' : 'sm'}>
      {choices.map(({ text, isCorrect }, index) => (
        <Touchable
          key={index}
          aria-label={text}
          accessibilityHint="Fills the next blank"
          onPress={() => answerBlank(wordIndex, isCorrect)}
          style={[
            styles.choice,
            hasLargeText ? styles.fitsWord : styles.halfWidth,
            { backgroundColor: background, borderColor: border },
          ]}
        >
          <Text variant="bodyStrong" align="center">
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  halfWidth: { flexBasis: '40%' },
  fitsWord: { minWidth: '40%', maxWidth: '100%' },
});

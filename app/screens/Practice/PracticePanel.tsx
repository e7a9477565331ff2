import { Row, size, Stack, useLayout } from '@/design-system';
import { isRoundComplete } from '@/domain/practice/round';

import { AnswerFeedback } from './AnswerFeedback';
import { BlankChoices } from './BlankChoices';
import { CompactModePicker, ModePicker } from './ModePicker';
import { ModeSetting } from './ModeSetting';
import { PeekButton, PracticeActions } from './PracticeActions';
import { RoundSummary } from './RoundSummary';
import { TypedRecallField } from './TypedRecallField';
import { useIsPanelCompact } from './useIsPanelCompact';
import type { Practice } from './usePractice';

interface PracticePanelProps {
  practice: Practice;
  isKeyboardVisible: boolean;
  onRecite: () => void;
}

export function PracticePanel({ practice, isKeyboardVisible, onRecite }: PracticePanelProps) {
  const { isTablet, hasLargeText } = useLayout();
  const isCompact = useIsPanelCompact();
  const { round, currentWordIndex, isTypedRecallOn } = practice;
  // Above a phone's keyboard, the settings and actions give their height to the passage.
  const isCollapsed = isKeyboardVisible && !isTablet && currentWordIndex !== null;
  const Picker = isCompact || isCollapsed || hasLargeText ? CompactModePicker : ModePicker;
  const settings = (
    <>
      <Picker selectedMode={round.options.mode} onSelect={practice.selectMode} />
      {!isCollapsed && <ModeSetting practice={practice} />}
    </>
  );

  // With large text the panel can scroll, so the answers come first and the settings last.
  return (
    <>
      {!hasLargeText && settings}
      {currentWordIndex !== null && isTypedRecallOn && (
        <Stack gap="sm">
          <AnswerFeedback round={round} prompt="Type each word’s first letter" />
          <Row gap="sm">
            {isCollapsed && <PeekButton practice={practice} diameter={size.control} />}
            <Stack flex={1}>
              <TypedRecallField
                key={round.options.round}
                outcomeCount={round.outcomes.size}
                isKeyboardVisible={isKeyboardVisible}
                onType={practice.typeCharacters}
              />
            </Stack>
          </Row>
        </Stack>
      )}
      {currentWordIndex !== null && !isTypedRecallOn && (
        <Stack gap="sm">
          <AnswerFeedback round={round} prompt="Pick the missing word" />
          <BlankChoices
            options={round.options}
            wordIndex={currentWordIndex}
            onAnswer={practice.answerBlank}
          />
        </Stack>
      )}
      {isRoundComplete(round) && <RoundSummary round={round} onRecite={onRecite} />}
      {!isCollapsed && <PracticeActions practice={practice} />}
      {hasLargeText && !isCollapsed && settings}
    </>
  );
}

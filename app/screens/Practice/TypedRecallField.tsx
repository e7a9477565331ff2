import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton, spacing, TextField } from '@/design-system';
import { getInsertedCharacters } from '@/domain/practice/typedAnswers';

interface TypedRecallFieldProps {
  /** How many words of the round were answered or revealed. */
  outcomeCount: number;
  isKeyboardVisible: boolean;
  onType: (characters: string[]) => void;
}

/**
 * The input is uncontrolled and never cleared: setting its value while an Android keyboard is
 * composing repeats or drops characters. It keeps the default `keyboardType`, because a password
 * keyboard can lack the text's alphabet.
 */
export function TypedRecallField({
  outcomeCount,
  isKeyboardVisible,
  onType,
}: TypedRecallFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const previousTextRef = useRef('');

  // Typing resumes after a word is revealed by a tap.
  useEffect(() => {
    if (outcomeCount > 0) inputRef.current?.focus();
  }, [outcomeCount]);

  const handleChangeText = (text: string) => {
    onType(getInsertedCharacters(previousTextRef.current, text));
    previousTextRef.current = text;
  };

  const toggleKeyboard = () => {
    // Android's back button hides the keyboard without a blur, and focus() ignores a focused input.
    inputRef.current?.blur();
    if (!isKeyboardVisible) inputRef.current?.focus();
  };

  return (
    <TextField
      ref={inputRef}
      aria-label="First letters"
      placeholder="Type here"
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      contextMenuHidden
      returnKeyType="done"
      onChangeText={handleChangeText}
      suffix={
        <IconButton
          icon={isKeyboardVisible ? 'chevronDown' : 'chevronUp'}
          label={isKeyboardVisible ? 'Hide keyboard' : 'Show keyboard'}
          variant="plain"
          onPress={toggleKeyboard}
          style={styles.keyboardButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ keyboardButton: { marginRight: -spacing.md } });

import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { getFirstLetterHint } from '@/domain/hiding/getFirstLetterHint';
import type { ParsedText, Token } from '@/domain/text/types';

import type { WordDisplay } from './WordDisplay';
import type { Block } from './createBlocks';

interface LineProps {
  getDisplay: (wordIndex: number) => WordDisplay;
  onPressWord: (wordIndex: number) => void;
}

/**
 * One screen reader element per line of a block. Sentences share wrapped rows, so they cannot be
 * views around their words; these elements lie behind the words and divide the block's height.
 */
export function AccessibleLines({
  parsedText,
  block,
  ...lineProps
}: LineProps & { parsedText: ParsedText; block: Block }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {splitIntoLines(parsedText, block).map((tokens, index) => (
        <AccessibleLine key={index} tokens={tokens} {...lineProps} />
      ))}
    </View>
  );
}

function splitIntoLines(
  { tokens, lines }: ParsedText,
  { paragraph, tokenRange }: Block,
): Token[][] {
  if (paragraph.kind === 'annotation') return [tokens.slice(tokenRange.start, tokenRange.end)];
  return lines
    .slice(paragraph.lineRange.start, paragraph.lineRange.end)
    .map((line) =>
      tokens.slice(
        Math.max(line.tokenRange.start, tokenRange.start),
        Math.min(line.tokenRange.end, tokenRange.end),
      ),
    )
    .filter((lineTokens) => lineTokens.length > 0);
}

function AccessibleLine({ tokens, getDisplay, onPressWord }: LineProps & { tokens: Token[] }) {
  const wordIndexByAction = new Map<string, number>();
  let label = '';
  for (const { kind, text, wordIndex } of tokens) {
    if (wordIndex === null) {
      if (kind !== 'markup') label += text;
      continue;
    }
    const display = getDisplay(wordIndex);
    if (display.extrasBefore) label += `(extra: ${display.extrasBefore}) `;
    label += describeWord(text, display);
    if (display.extrasAfter) label += ` (extra: ${display.extrasAfter})`;
    if (display.actionLabel && !wordIndexByAction.has(display.actionLabel)) {
      wordIndexByAction.set(display.actionLabel, wordIndex);
    }
  }

  const performAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const wordIndex = wordIndexByAction.get(nativeEvent.actionName);
    if (wordIndex !== undefined) onPressWord(wordIndex);
  };

  return (
    <View
      accessible
      aria-label={label.trim()}
      accessibilityActions={[...wordIndexByAction.keys()].map((name) => ({ name, label: name }))}
      onAccessibilityAction={performAction}
      style={{ flex: tokens.length }}
    />
  );
}

function describeWord(text: string, { appearance, heard = '' }: WordDisplay): string {
  switch (appearance) {
    case 'hidden':
      return 'blank';
    case 'firstLetter':
      return `${getFirstLetterHint(text)} blank`;
    case 'missed':
      return `${text} (missed)`;
    case 'substituted':
      return `${text} (heard “${heard}”)`;
    case 'corrected':
      return `${text} (marked as said)`;
    case 'hinted':
      return `${text} (hinted)`;
    case 'weak':
      return `${text} (often missed)`;
    default:
      return text;
  }
}

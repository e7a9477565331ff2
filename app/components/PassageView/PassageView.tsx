import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomFade, spacing } from '@/design-system';
import type { IndexRange, ParsedText } from '@/domain/text/types';
import { useStableCallback } from '@/hooks/useStableCallback';

import { PassageBlock } from './PassageBlock';
import { DIMMED_WORD, VISIBLE_WORD, type WordDisplay } from './WordDisplay';
import { type Block, createBlocks } from './createBlocks';
import { usePassageTextStyle } from './usePassageTextStyle';
import { useScrollToWord } from './useScrollToWord';

/** Below FlashList's default, because one block beyond the viewport can hold hundreds of views. */
const DRAW_DISTANCE = 120;

interface PassageViewProps {
  parsedText: ParsedText;
  /** The ascending ranges to show; the default is the whole text. Memoize the array. */
  wordRanges?: readonly IndexRange[];
  /** Shows the line before each range, dimmed, as its lead-in. */
  showsContextLine?: boolean;
  /** Called only for the words of rendered blocks. It need not be memoized. */
  getWordDisplay?: (wordIndex: number) => WordDisplay;
  onPressWord?: (wordIndex: number) => void;
  outlinedWordIndex?: number | null;
  /** The word to keep in view. The default is `outlinedWordIndex`. */
  scrollWordIndex?: number | null;
  /** These two scroll with the passage. */
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized passage with one view per word. It fills its parent and scrolls. */
export function PassageView({
  parsedText,
  wordRanges,
  showsContextLine = false,
  getWordDisplay = () => VISIBLE_WORD,
  onPressWord,
  outlinedWordIndex = null,
  scrollWordIndex = outlinedWordIndex,
  header,
  footer,
}: PassageViewProps) {
  const textStyle = usePassageTextStyle();
  const blocks = useMemo(
    () =>
      createBlocks(
        parsedText,
        wordRanges ?? [{ start: 0, end: parsedText.words.length }],
        showsContextLine,
      ),
    [parsedText, wordRanges, showsContextLine],
  );
  const { listRef, scrollTargetRefs, measureViewport, cancelRecheck } = useScrollToWord(
    blocks,
    scrollWordIndex,
    textStyle.fontSize,
  );
  const pressWord = useStableCallback((wordIndex: number) => onPressWord?.(wordIndex));

  const renderBlock = ({ item: block }: { item: Block }) => {
    const { start, end } = block.wordRange;
    const keepIfInBlock = (wordIndex: number | null) =>
      wordIndex !== null && wordIndex >= start && wordIndex < end ? wordIndex : null;
    const displays = Array.from({ length: end - start }, (_, offset) =>
      block.isContext ? DIMMED_WORD : getWordDisplay(start + offset),
    );
    return (
      <PassageBlock
        parsedText={parsedText}
        block={block}
        displays={displays}
        outlinedWordIndex={keepIfInBlock(outlinedWordIndex)}
        scrollWordIndex={keepIfInBlock(scrollWordIndex)}
        scrollTargetRefs={scrollTargetRefs}
        textStyle={textStyle}
        onPressWord={pressWord}
      />
    );
  };

  return (
    <View style={styles.viewport} onLayout={measureViewport}>
      <FlashList
        ref={listRef}
        data={blocks}
        renderItem={renderBlock}
        // FlashList keeps the scroll position through a change of item heights only with keys.
        keyExtractor={(_block, index) => String(index)}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScrollBeginDrag={cancelRecheck}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      />
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends into the gutters, so it clips no outline and its scroll bar covers no word.
  viewport: { flex: 1, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});

import { Fragment, memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { radius, spacing, useColors } from '@/design-system';
import type { ParsedText, Token } from '@/domain/text/types';

import { AccessibleLines } from './AccessibleLines';
import { PassageCluster } from './PassageCluster';
import { DIMMED_WORD, VISIBLE_WORD, type WordDisplay } from './WordDisplay';
import type { Block } from './createBlocks';
import { type ClusterRun, createClusters, groupByDirection } from './createClusters';
import type { PassageTextStyle } from './usePassageTextStyle';
import type { ScrollTargetRefs } from './useScrollToWord';

// In units of the font size.
const SPACE_WIDTH_EM = 0.28;
const PARAGRAPH_GAP_EM = 0.9;
const VERSE_INDENT_EM = 1;
/** About 70 characters of Inter. */
const MAX_LINE_WIDTH_EM = 33;

interface PassageBlockProps {
  parsedText: ParsedText;
  block: Block;
  /** One entry per word of `block.wordRange`. */
  displays: readonly WordDisplay[];
  /** These two indexes are null unless they are in this block. */
  outlinedWordIndex: number | null;
  scrollWordIndex: number | null;
  scrollTargetRefs: ScrollTargetRefs;
  textStyle: PassageTextStyle;
  onPressWord: (wordIndex: number) => void;
}

export const PassageBlock = memo(function PassageBlock({
  parsedText,
  block,
  displays,
  outlinedWordIndex,
  scrollWordIndex,
  scrollTargetRefs: { blockRef, clusterRef },
  textStyle,
  onPressWord,
}: PassageBlockProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { direction, kind } = block.paragraph;
  const runs = useMemo(
    () => groupByDirection(createClusters(getDisplayedTokens(parsedText, block)), direction),
    [parsedText, block, direction],
  );

  const em = textStyle.fontSize * fontScale;
  const spaceWidth = SPACE_WIDTH_EM * em;
  const getDisplay = (wordIndex: number) =>
    displays[wordIndex - block.wordRange.start] ?? VISIBLE_WORD;

  const renderClusters = (run: ClusterRun) =>
    run.clusters.map((cluster, index) => {
      const wordIndex = cluster.token?.wordIndex ?? undefined;
      const punctuationDisplay = block.isContext ? DIMMED_WORD : VISIBLE_WORD;
      return (
        <PassageCluster
          key={index}
          {...(wordIndex === undefined ? punctuationDisplay : getDisplay(wordIndex))}
          ref={wordIndex === scrollWordIndex ? clusterRef : undefined}
          cluster={cluster}
          direction={run.direction}
          spaceWidth={spaceWidth}
          precedesHighlight={
            wordIndex !== undefined && getDisplay(wordIndex + 1).appearance === 'highlighted'
          }
          isOutlined={wordIndex === outlinedWordIndex}
          textStyle={textStyle}
          onPressWord={onPressWord}
        />
      );
    });

  // A wrapped line of verse hangs: every row is indented, and a spacer pulls the first one back.
  const indent = kind === 'verse' ? VERSE_INDENT_EM * em : 0;
  const [startSide, endSide] = direction === 'rtl' ? ['Right', 'Left'] : ['Left', 'Right'];
  // An embedded run's trailing space lies on its wrong side, so the run shifts by one space.
  const embeddedRunStyle = {
    [`margin${startSide}`]: -spaceWidth,
    [`margin${endSide}`]: spaceWidth,
  };

  return (
    <View
      ref={scrollWordIndex === null ? undefined : blockRef}
      style={[
        { maxWidth: MAX_LINE_WIDTH_EM * em },
        block.separator !== 'none' && { paddingTop: PARAGRAPH_GAP_EM * em },
      ]}
    >
      {block.separator === 'divider' && (
        <View style={[styles.divider, { backgroundColor: colors.track }]} />
      )}
      <AccessibleLines
        parsedText={parsedText}
        block={block}
        getDisplay={getDisplay}
        onPressWord={onPressWord}
      />
      <View aria-hidden style={[styles.words, { direction, [`padding${startSide}`]: indent }]}>
        <View style={{ [`margin${startSide}`]: -indent }} />
        {runs.map((run, index) =>
          run.direction === direction ? (
            <Fragment key={index}>{renderClusters(run)}</Fragment>
          ) : (
            <View
              key={index}
              style={[styles.words, embeddedRunStyle, { direction: run.direction }]}
            >
              {renderClusters(run)}
            </View>
          ),
        )}
      </View>
    </View>
  );
}, arePropsEqual);

function arePropsEqual(
  { displays: previousDisplays, ...previousProps }: PassageBlockProps,
  { displays, ...props }: PassageBlockProps,
): boolean {
  return (
    shallow(previousProps, props) &&
    displays.every((display, index) => shallow(display, previousDisplays[index]))
  );
}

/** Returns the block's tokens, with an ellipsis wherever the block cuts a line short. */
function getDisplayedTokens({ tokens }: ParsedText, block: Block): Token[] {
  const { start, end } = block.tokenRange;
  const ellipsis: Token = {
    kind: 'annotation',
    text: '…',
    wordIndex: null,
    sourceRange: { start: 0, end: 0 },
  };
  return [
    ...(block.startsInsideLine ? [ellipsis] : []),
    ...tokens.slice(start, tokens[end - 1]?.kind === 'space' ? end - 1 : end),
    ...(block.endsInsideLine ? [ellipsis] : []),
  ];
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  divider: { width: spacing.xxl, height: 2, marginBottom: spacing.lg, borderRadius: radius.pill },
});

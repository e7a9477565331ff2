import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, Text, useColors } from '@/design-system';

import { PassageWord } from './PassageWord';
import type { WordDisplay } from './WordDisplay';
import type { Cluster, ClusterRun } from './createClusters';
import type { PassageTextStyle } from './usePassageTextStyle';

/** A mark on each side makes brackets and quotes face the right way in a text of their own. */
const DIRECTION_MARKS = { ltr: '', rtl: '\u200F' };
const ANNOTATION_SIZE_FACTOR = 0.8;

interface PassageClusterProps extends WordDisplay {
  ref: Ref<View> | undefined;
  cluster: Cluster;
  direction: ClusterRun['direction'];
  spaceWidth: number;
  /** Makes the trailing space part of the cluster, so that a highlight has no gaps. */
  precedesHighlight: boolean;
  isOutlined: boolean;
  textStyle: PassageTextStyle;
  onPressWord: (wordIndex: number) => void;
}

export const PassageCluster = memo(function PassageCluster({
  ref,
  cluster,
  direction,
  spaceWidth,
  precedesHighlight,
  isOutlined,
  textStyle,
  onPressWord,
  appearance,
  heard,
  extrasBefore,
  extrasAfter,
  actionLabel,
}: PassageClusterProps) {
  const colors = useColors();
  const { prefix, token, suffix, hasTrailingSpace } = cluster;
  const endSide = direction === 'rtl' ? 'Left' : 'Right';
  const trailingSpace = { [`${precedesHighlight ? 'padding' : 'margin'}${endSide}`]: spaceWidth };
  const clusterProps = {
    ref,
    style: [
      styles.cluster,
      hasTrailingSpace && trailingSpace,
      appearance === 'highlighted' && { backgroundColor: colors.accentTint },
    ],
  };

  const renderPunctuation = (punctuation: string) =>
    punctuation !== '' && (
      <Text
        variant="passage"
        color={appearance === 'dimmed' ? 'secondary' : 'primary'}
        style={textStyle}
      >
        {DIRECTION_MARKS[direction] + punctuation + DIRECTION_MARKS[direction]}
      </Text>
    );

  // Most words have no punctuation, and a wrapper for each would add a third to the view count.
  const isBareWord = token?.kind === 'word' && prefix === '' && suffix === '';
  const word = token?.wordIndex != null && (
    <PassageWord
      {...(isBareWord && clusterProps)}
      text={token.text}
      wordIndex={token.wordIndex}
      appearance={appearance}
      heard={heard}
      isOutlined={isOutlined}
      textStyle={textStyle}
      onPress={actionLabel === undefined ? undefined : onPressWord}
    />
  );

  return (
    <>
      {extrasBefore !== undefined && <ExtraWords words={extrasBefore} />}
      {isBareWord ? (
        word
      ) : (
        <View {...clusterProps}>
          {renderPunctuation(prefix)}
          {token?.kind === 'annotation' && (
            <Text
              variant="passage"
              color="secondary"
              style={[textStyle, { fontSize: textStyle.fontSize * ANNOTATION_SIZE_FACTOR }]}
            >
              {token.text}
            </Text>
          )}
          {word}
          {renderPunctuation(suffix)}
        </View>
      )}
      {extrasAfter !== undefined && <ExtraWords words={extrasAfter} />}
    </>
  );
});

function ExtraWords({ words }: { words: string }) {
  const colors = useColors();
  return (
    <View style={[styles.extraWords, { backgroundColor: colors.control }]}>
      <Text variant="label" color="secondary">
        + {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', maxWidth: '100%' },
  extraWords: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.word,
  },
});

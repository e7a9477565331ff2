import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Block } from './createBlocks';

// Shares of the viewport's height, from its top.
const SCROLL_TRIGGER_POSITION = 0.7;
const SCROLL_TARGET_POSITION = 0.25;
/** A jump to an unrendered block uses estimated heights, so it can miss and need repeating. */
const MAX_JUMP_COUNT = 3;

/** Attached to the word to keep in view and to its block, while they are rendered. */
export interface ScrollTargetRefs {
  blockRef: RefObject<View | null>;
  clusterRef: RefObject<View | null>;
}

/** Keeps a word in view, also when the keyboard or a rotation resizes the list. */
export function useScrollToWord(blocks: readonly Block[], wordIndex: number | null) {
  const listRef = useRef<FlashListRef<Block>>(null);
  const blockRef = useRef<View>(null);
  const clusterRef = useRef<View>(null);
  const scrollTargetRefs = useMemo(() => ({ blockRef, clusterRef }), []);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (wordIndex === null || viewportHeight === 0) return;
    const blockIndex = blocks.findIndex(({ wordRange }) => wordIndex < wordRange.end);
    if (blockIndex === -1) return;
    let isCurrent = true;

    const scrollToWord = async () => {
      for (
        let jumpCount = 0;
        jumpCount < MAX_JUMP_COUNT && isCurrent && !clusterRef.current;
        jumpCount += 1
      ) {
        await listRef.current?.scrollToIndex({ index: blockIndex });
      }
      const list = listRef.current;
      if (!isCurrent || !list || !blockRef.current) return;
      clusterRef.current?.measureLayout(blockRef.current, (_x, y, _width, height) => {
        const wordTop = list.getFirstItemOffset() + (list.getLayout(blockIndex)?.y ?? 0) + y;
        const visibleTop = wordTop - list.getAbsoluteLastScrollOffset();
        if (visibleTop >= 0 && visibleTop + height <= viewportHeight * SCROLL_TRIGGER_POSITION)
          return;
        const offset = Math.max(0, wordTop - viewportHeight * SCROLL_TARGET_POSITION);
        list.scrollToOffset({ offset, animated: !isMotionReduced });
      });
    };
    void scrollToWord();

    return () => {
      isCurrent = false;
    };
  }, [blocks, wordIndex, viewportHeight, isMotionReduced]);

  const measureViewport = (event: LayoutChangeEvent) =>
    setViewportHeight(event.nativeEvent.layout.height);

  return { listRef, scrollTargetRefs, measureViewport };
}

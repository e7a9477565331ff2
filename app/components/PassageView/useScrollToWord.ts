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
/** After a resize or a jump, FlashList corrects its heights over several frames. */
const RECHECK_DELAY_MS = 600;

/** Attached to the word to keep in view and to its block, while they are rendered. */
export interface ScrollTargetRefs {
  blockRef: RefObject<View | null>;
  clusterRef: RefObject<View | null>;
}

/** Keeps a word in view, also when the keyboard, a rotation or the text size moves it. */
export function useScrollToWord(
  blocks: readonly Block[],
  wordIndex: number | null,
  fontSize: number,
) {
  const listRef = useRef<FlashListRef<Block>>(null);
  const blockRef = useRef<View>(null);
  const clusterRef = useRef<View>(null);
  const scrollTargetRefs = useMemo(() => ({ blockRef, clusterRef }), []);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const recheckTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (wordIndex === null || viewport.height === 0) return;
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
        if (visibleTop >= 0 && visibleTop + height <= viewport.height * SCROLL_TRIGGER_POSITION)
          return;
        const offset = Math.max(0, wordTop - viewport.height * SCROLL_TARGET_POSITION);
        // An animation over a long distance would render every block on the way.
        const isNearby = Math.abs(visibleTop) < 2 * viewport.height;
        list.scrollToOffset({ offset, animated: isNearby && !isMotionReduced });
      });
    };
    void scrollToWord().then(() => {
      if (isCurrent)
        recheckTimeoutRef.current = setTimeout(() => void scrollToWord(), RECHECK_DELAY_MS);
    });

    return () => {
      isCurrent = false;
      clearTimeout(recheckTimeoutRef.current);
    };
  }, [blocks, wordIndex, viewport.width, viewport.height, fontSize, isMotionReduced]);

  const measureViewport = (event: LayoutChangeEvent) => setViewport(event.nativeEvent.layout);
  const cancelRecheck = () => clearTimeout(recheckTimeoutRef.current);

  return { listRef, scrollTargetRefs, measureViewport, cancelRecheck };
}

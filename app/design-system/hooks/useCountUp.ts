import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationMs, easeOut } from '../tokens/motion';

/** Rises from 0 to `targetValue` after mounting. With reduced motion it starts at the target. */
export function useCountUp(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function updateProgress() {
      const elapsedShare = Math.min(1, (performance.now() - startMs) / durationMs.countUp);
      setProgress(easeOut(elapsedShare));
      if (elapsedShare < 1) frameId = requestAnimationFrame(updateProgress);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return isMotionReduced ? targetValue : Math.round(targetValue * progress);
}

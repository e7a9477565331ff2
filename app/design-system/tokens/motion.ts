import { Easing } from 'react-native-reanimated';

export const durationMs = { press: 120, fade: 200, move: 240, sheet: 300, countUp: 700 } as const;

export const easeOut = Easing.bezierFn(0.23, 1, 0.32, 1);

export const PRESS_SCALE = 0.97;

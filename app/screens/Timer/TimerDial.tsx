import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { type FillColor, ProgressRing, Text } from '@/design-system';
import { useElapsedMs } from '@/hooks/useElapsedMs';

import { describeDial } from './describeDial';
import type { Mark } from './timerRules';
import type { TimerRun } from './useTimerRun';

const MIN_DIAMETER = 200;
const MAX_DIAMETER = 660;

// Shares of the diameter.
const STROKE_WIDTH_SHARE = 0.05;
const CLOCK_WIDTH_SHARE = 0.74;
const LABEL_SIZE_SHARE = 0.08;
const CAPTION_SIZE_SHARE = 0.06;

// The advance widths of Inter Extra Bold's tabular characters, in units of the font size.
const DIGIT_WIDTH_EM = 0.65;
const COLON_WIDTH_EM = 0.3;
const LINE_HEIGHT_EM = 1.2;

/** The ring advances in steps of half a degree, which looks continuous. */
const RING_STEP_COUNT = 720;
/** Without a slot, the ring fills once a minute. */
const DEFAULT_LAP_MS = 60_000;

/** The ring and the clock, as large as the space allows. */
export function TimerDial({ run, activeMark }: { run: TimerRun; activeMark: Mark | null }) {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  const measureArea = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setDiameter(Math.max(MIN_DIAMETER, Math.min(layout.width, layout.height, MAX_DIAMETER)));

  const { label, clock, caption, fill, labelColor } = describeDial(run, activeMark);
  const labelStyle = createFontStyle(diameter * LABEL_SIZE_SHARE);
  return (
    <View style={styles.area} onLayout={measureArea}>
      <View
        accessible
        role="timer"
        aria-label={[label, `${clock} ${caption}`].filter(Boolean).join(', ')}
        style={styles.dial}
      >
        <ElapsedRing run={run} diameter={diameter} fill={fill}>
          <Text
            variant="cardTitle"
            color={labelColor}
            allowFontScaling={false}
            style={[labelStyle, { minHeight: labelStyle.lineHeight }]}
          >
            {label}
          </Text>
          <Text
            variant="hero"
            color={fill === 'danger' ? 'danger' : 'primary'}
            isTabular
            allowFontScaling={false}
            style={createFontStyle((diameter * CLOCK_WIDTH_SHARE) / measureClockEm(clock))}
          >
            {clock}
          </Text>
          <Text
            color="secondary"
            allowFontScaling={false}
            style={[labelStyle, { fontSize: diameter * CAPTION_SIZE_SHARE }]}
          >
            {caption}
          </Text>
        </ElapsedRing>
      </View>
    </View>
  );
}

interface ElapsedRingProps {
  run: TimerRun;
  diameter: number;
  fill: FillColor;
  children: ReactNode;
}

/** Has its own interval, so that a step of the ring re-renders nothing else. */
function ElapsedRing({ run: { stopwatch, slotSeconds }, ...ringProps }: ElapsedRingProps) {
  const lapMs = slotSeconds === null ? DEFAULT_LAP_MS : slotSeconds * 1000;
  const lapCount = useElapsedMs(stopwatch, Math.ceil(lapMs / RING_STEP_COUNT)) / lapMs;
  return (
    <ProgressRing
      {...ringProps}
      progress={slotSeconds === null ? lapCount % 1 : Math.min(1, lapCount)}
      strokeWidth={ringProps.diameter * STROKE_WIDTH_SHARE}
    />
  );
}

function measureClockEm(clock: string): number {
  const digitCount = clock.replaceAll(':', '').length;
  return digitCount * DIGIT_WIDTH_EM + (clock.length - digitCount) * COLON_WIDTH_EM;
}

function createFontStyle(fontSize: number) {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the dial's size does not affect the area that it is measured from.
  dial: { position: 'absolute' },
});

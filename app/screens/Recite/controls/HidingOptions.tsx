import { StyleSheet, View } from 'react-native';

import { DensitySlider } from '@/components/DensitySlider';
import { HIDING_MODE_LABELS } from '@/components/hidingModeLabels';
import { LabeledSlider, RadioRow, spacing, SwitchRow } from '@/design-system';
import { getProgressivePct, PROGRESSIVE_ROUND_COUNT } from '@/domain/hiding/density';
import type { ReciteHiding } from '@/domain/recite/reciteHiding';
import { HIDING_MODES } from '@/domain/records/fields';
import type { ReciteMode } from '@/domain/records/recitation';

const RECITE_MODES: readonly ReciteMode[] = [...HIDING_MODES, 'none'];

export const RECITE_MODE_LABELS: Record<ReciteMode, string> = {
  ...HIDING_MODE_LABELS,
  none: 'Blank view',
};

const MODE_DESCRIPTIONS: Record<ReciteMode, string> = {
  firstLetter: 'One letter of every word',
  randomWords: 'Some words hidden',
  wholeLines: 'Every other line hidden',
  fillBlanks: 'Key words hidden first',
  progressive: 'Five levels, up to every word',
  none: 'No text, just your progress',
};

export interface HidingProps {
  hiding: ReciteHiding;
  onChangeHiding: (hiding: ReciteHiding) => void;
}

/** The six modes. The selected one is followed by its adjustment, if it has one. */
export function HidingOptions({ hiding, onChangeHiding }: HidingProps) {
  return (
    <View>
      {RECITE_MODES.map((mode) => (
        <View key={mode}>
          <RadioRow
            title={RECITE_MODE_LABELS[mode]}
            subtitle={MODE_DESCRIPTIONS[mode]}
            isSelected={mode === hiding.mode}
            onPress={() => onChangeHiding({ ...hiding, mode })}
          />
          {mode === hiding.mode && (
            <View style={styles.adjustment}>
              <ModeAdjustment hiding={hiding} onChangeHiding={onChangeHiding} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

function ModeAdjustment({ hiding, onChangeHiding }: HidingProps) {
  switch (hiding.mode) {
    case 'randomWords':
    case 'fillBlanks':
      return (
        <DensitySlider
          densityPct={hiding.densityPct}
          onChange={(densityPct) => onChangeHiding({ ...hiding, densityPct })}
        />
      );
    case 'progressive':
      return (
        <LabeledSlider
          label="Level"
          valueLabel={`${hiding.round} of ${PROGRESSIVE_ROUND_COUNT} · ${getProgressivePct(hiding.round)}% hidden`}
          value={hiding.round}
          minimumValue={1}
          maximumValue={PROGRESSIVE_ROUND_COUNT}
          step={1}
          onValueChange={(round) => onChangeHiding({ ...hiding, round })}
        />
      );
    case 'wholeLines':
      return (
        <SwitchRow
          title="Start with a hidden line"
          value={hiding.round % 2 === 0}
          onValueChange={(isFirstHidden) =>
            onChangeHiding({ ...hiding, round: isFirstHidden ? 2 : 1 })
          }
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({ adjustment: { paddingLeft: spacing.xxl + spacing.xxs } });

import { LabeledSlider } from '@/design-system';
import { MAX_DENSITY_PCT, MIN_DENSITY_PCT } from '@/domain/hiding/density';

const DENSITY_STEP_PCT = 10;

interface DensitySliderProps {
  densityPct: number;
  isInline?: boolean;
  onChange: (densityPct: number) => void;
}

/** Sets the share of words that `randomWords` and `fillBlanks` hide. */
export function DensitySlider({ densityPct, isInline, onChange }: DensitySliderProps) {
  return (
    <LabeledSlider
      label="Words hidden"
      valueLabel={`${densityPct}%`}
      value={densityPct}
      minimumValue={MIN_DENSITY_PCT}
      maximumValue={MAX_DENSITY_PCT}
      step={DENSITY_STEP_PCT}
      isInline={isInline}
      onValueChange={onChange}
    />
  );
}

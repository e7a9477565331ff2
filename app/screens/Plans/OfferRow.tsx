import { StyleSheet, View } from 'react-native';

import { PLAN_NAMES } from '@/components/describePlan';
import {
  Badge,
  RadioMark,
  radius,
  Row,
  size,
  spacing,
  Stack,
  Text,
  Touchable,
  useColors,
  useLayout,
} from '@/design-system';
import type { Offer } from '@/services/BillingService';

import { BILLING_PERIOD_LABELS, formatTrialLength } from './offerText';

const ROW_HEIGHT = 62;

function useRowStyle() {
  const { isTablet, isShort } = useLayout();
  const borderColor = useColors().field.border;
  return [styles.row, isTablet && styles.tabletRow, isShort && styles.shortRow, { borderColor }];
}

interface OfferRowProps {
  offer: Offer;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferRow({ offer, isSelected, disabled, onPress }: OfferRowProps) {
  const colors = useColors();
  const rowStyle = useRowStyle();
  const name = PLAN_NAMES[offer.planId];
  const periodLabel = BILLING_PERIOD_LABELS[offer.planId];
  const trialLabel = offer.trial && `${formatTrialLength(offer.trial)} free`;
  return (
    <Touchable
      role="radio"
      aria-label={[name, `${offer.price} ${periodLabel}`, trialLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        rowStyle,
        isSelected && { borderColor: colors.fill.primary, backgroundColor: colors.accentTint },
      ]}
    >
      <RadioMark isSelected={isSelected} />
      <Row flex={1} wraps style={styles.name}>
        <Text variant="bodyStrong">{name}</Text>
        {trialLabel && <Badge label={trialLabel} fill="lime" />}
      </Row>
      <Stack align="flex-end" style={styles.price}>
        <Text variant="bodyStrong" align="right">
          {offer.price}
        </Text>
        <Text variant="caption" color="secondary">
          {periodLabel}
        </Text>
      </Stack>
    </Touchable>
  );
}

export function OfferRowSkeleton() {
  const backgroundColor = useColors().hiddenWord;
  return (
    <View style={useRowStyle()}>
      <View style={[styles.skeletonMark, { backgroundColor }]} />
      <Stack flex={1}>
        <View style={[styles.skeletonBar, { backgroundColor }]} />
      </Stack>
      <View style={[styles.skeletonBar, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  tabletRow: { minHeight: size.listRow + spacing.sm },
  shortRow: { minHeight: size.touchTarget + spacing.xs },
  name: { columnGap: spacing.sm },
  price: { maxWidth: '55%' },
  skeletonMark: { width: size.icon, height: size.icon, borderRadius: radius.pill },
  skeletonBar: { width: size.listRow, height: spacing.md, borderRadius: radius.pill },
});

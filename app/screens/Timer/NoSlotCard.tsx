import { Button, Card, Stack, Text } from '@/design-system';

export function NoSlotCard({ onSetSlot }: { onSetSlot: () => void }) {
  return (
    <Card gap="md">
      <Stack gap="xxs">
        <Text role="heading" variant="bodyStrong">
          How long have you got?
        </Text>
        <Text variant="small" color="secondary">
          With a slot, the timer counts down and keeps you on pace.
        </Text>
      </Stack>
      <Button
        label="Set a time slot"
        icon="clock"
        variant="secondary"
        isCompact
        onPress={onSetSlot}
      />
    </Card>
  );
}

import { StyleSheet } from 'react-native';

import { Button, NoticeCard, Row, Stack, Text } from '@/design-system';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useRootNavigation } from '@/routes';
import type { ImportReport } from '@/stores/library/backupActions';

import type { ImportOutcome } from './useBackupImport';

function formatCounts({
  addedTitles,
  updatedTitles,
  skippedTitles,
  unchangedTitles,
}: ImportReport): string {
  const counts = `${addedTitles.length} added · ${updatedTitles.length} updated · ${skippedTitles.length} skipped`;
  return unchangedTitles.length > 0
    ? `${counts} · ${unchangedTitles.length} already up to date`
    : counts;
}

export function ImportNotice({
  outcome,
  onDismiss,
}: {
  outcome: ImportOutcome;
  onDismiss: () => void;
}) {
  const navigation = useRootNavigation();
  const dismissButton = (
    <Button label="OK" variant="secondary" isCompact onPress={onDismiss} style={styles.button} />
  );

  if (outcome.status === 'refused') {
    return (
      <NoticeCard icon="error" color="red" title="Nothing was imported" message={outcome.message}>
        {dismissButton}
      </NoticeCard>
    );
  }
  if (outcome.status === 'writeFailed') {
    return (
      <NoticeCard
        icon="error"
        color="red"
        title="The import didn't finish"
        message="Nothing you had is lost. Free up some space on this device, then import the file again."
      >
        {dismissButton}
      </NoticeCard>
    );
  }

  const { addedTitles, updatedTitles, skippedTitles } = outcome.report;
  return (
    <NoticeCard
      icon="checkmarkCircle"
      color="green"
      title="Backup imported"
      message={formatCounts(outcome.report)}
    >
      <TitleList heading="Added" titles={addedTitles} />
      <TitleList heading="Updated" titles={updatedTitles} />
      <TitleList
        heading={`Skipped: the free plan holds ${FREE_TEXT_LIMIT} texts`}
        titles={skippedTitles}
      />
      <Row gap="sm" wraps>
        {dismissButton}
        {skippedTitles.length > 0 && (
          <Button
            label="Get unlimited texts"
            isCompact
            onPress={() => navigation.navigate('Plans', { limit: 'texts' })}
            style={styles.button}
          />
        )}
      </Row>
    </NoticeCard>
  );
}

function TitleList({ heading, titles }: { heading: string; titles: string[] }) {
  if (titles.length === 0) return null;
  return (
    <Stack gap="xxs">
      <Text variant="label" color="secondary">
        {heading}
      </Text>
      <Text variant="small">{titles.join(' · ')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

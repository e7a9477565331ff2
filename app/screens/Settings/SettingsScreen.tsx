import { StyleSheet } from 'react-native';

import { LegalLinks } from '@/components/LegalLinks';
import {
  IconTile,
  LargeHeader,
  ListGroup,
  ListRow,
  Row,
  ScreenScaffold,
  spacing,
  Stack,
  Text,
  useLayout,
} from '@/design-system';
import { useRootNavigation } from '@/routes';
import { useServices } from '@/services/ServicesContext';

import { BackupRows } from './BackupRows';
import { NotificationNotice } from './NotificationNotice';
import { PlanCard } from './PlanCard';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const { appVersion } = useServices();
  const { isTwoPane } = useLayout();
  const paneFlex = isTwoPane ? 1 : undefined;
  return (
    <ScreenScaffold header={<LargeHeader title="Settings" />} hasTabBar>
      <Stack gap="lg" style={isTwoPane && styles.panes}>
        <Stack gap="lg" flex={paneFlex}>
          <PlanCard />
          <NotificationNotice />
          <PreferenceRows />
        </Stack>
        <Stack gap="lg" flex={paneFlex}>
          <BackupRows />
          <ListGroup>
            <ListRow
              title="Privacy"
              subtitle="Your voice never leaves this device"
              leading={<IconTile icon="lock" color="red" />}
              onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
            />
          </ListGroup>
        </Stack>
      </Stack>
      <Row justify="center" gap="sm" wraps style={styles.footer}>
        <Text variant="caption" color="secondary" align="center">
          Heartsay {appVersion}
        </Text>
        <LegalLinks pages={['terms', 'licences']} />
      </Row>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  // The links' touch targets already leave room above their text.
  footer: { marginTop: -spacing.md },
});

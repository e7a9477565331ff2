import { StyleSheet } from 'react-native';

import {
  IconTile,
  LargeHeader,
  ListGroup,
  ListRow,
  ScreenScaffold,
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
      <Text variant="caption" color="secondary" align="center">
        Heartsay {appVersion}
      </Text>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: 'row' } });

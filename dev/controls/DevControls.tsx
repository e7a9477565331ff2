import {
  Button,
  Chip,
  Row,
  spacing,
  Stack,
  Surface,
  SwitchRow,
  Text,
  TextField,
} from '@/design-system';
import type { Services } from '@/services/Services';
import { useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ControlGroup, createControlGroups } from './controlGroups';
import type { FakeServices } from '../createFakeServices';
import { loadDemoLibrary } from '../demo/loadDemoLibrary';

const OPEN_HEIGHT_SHARE = 0.35;

interface DevControlsProps {
  services: Services;
  fakes: FakeServices;
  onSpeechFakeChange: (isSpeechFake: boolean) => void;
  onRestart: () => void;
}

/** A strip below the app. Opening it shrinks the app, so it covers none of the app's controls. */
export function DevControls({ services, fakes, onSpeechFakeChange, onRestart }: DevControlsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const eraseStorage = async () =>
    services.keyValueStore.removeItems(await services.keyValueStore.getAllKeys());

  return (
    <Surface surface="card" style={{ paddingBottom: insets.bottom }}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="caption" color="secondary" align="center">
          Dev controls
        </Text>
      </Pressable>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        style={{ height: height * OPEN_HEIGHT_SHARE, display: isOpen ? 'flex' : 'none' }}
        contentContainerStyle={styles.content}
      >
        <Row gap="sm" wraps>
          <Button
            label="Load demo library"
            variant="secondary"
            isCompact
            onPress={() => void loadDemoLibrary(services).then(onRestart)}
          />
          <Button
            label="Erase all data"
            variant="secondary"
            isCompact
            onPress={() => void eraseStorage().then(onRestart)}
          />
        </Row>
        {Platform.OS !== 'web' && (
          <SwitchRow
            title="Fake recognizer and reader"
            value={services.recognizer === fakes.recognizer}
            onValueChange={onSpeechFakeChange}
          />
        )}
        <TextField
          label="Transcript"
          placeholder="Empty: the open text with a few slips"
          onChangeText={(transcript) =>
            Object.assign(fakes.recognizer, { transcript: transcript || null })
          }
        />
        {createControlGroups(fakes).map((group) => (
          <OptionGroup key={group.title} {...group} />
        ))}
      </ScrollView>
    </Surface>
  );
}

function OptionGroup({ title, options }: ControlGroup) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <Stack gap="sm">
      <Text variant="label" color="secondary">
        {title}
      </Text>
      <Row role="radiogroup" aria-label={title} gap="sm" wraps>
        {Object.entries(options).map(([label, applyOption], index) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => {
              applyOption();
              setSelectedIndex(index);
            }}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingVertical: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.lg },
});

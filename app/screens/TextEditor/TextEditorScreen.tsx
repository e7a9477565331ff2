import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LanguageSheet } from '@/components/LanguageSheet';
import {
  Button,
  CompactHeader,
  ConfirmDialog,
  ScreenScaffold,
  Stack,
  TextField,
  useLayout,
} from '@/design-system';
import type { RootScreenProps } from '@/routes';
import { useLibraryStore } from '@/stores/StoresContext';

import { BodyField } from './BodyField';
import { LanguageMismatchNotice } from './LanguageMismatchNotice';
import { OptionRows } from './OptionRows';
import { ReadinessResetNote } from './ReadinessResetNote';
import { TalkDateSheet } from './TalkDateSheet';
import { TimingFields } from './TimingFields';
import { useBodySummary } from './useBodySummary';
import { useLanguageSheet } from './useLanguageSheet';
import { useTextForm } from './useTextForm';

export function TextEditorScreen({ navigation, route }: RootScreenProps<'TextEditor'>) {
  const entry = useLibraryStore((state) => route.params && state.entries.get(route.params.textId));
  const {
    control,
    isSaving,
    leaveConfirmation,
    dateSheet,
    openDateSheet,
    setRemindersOn,
    submitForm,
  } = useTextForm(entry?.text);
  const { languageSheet, openLanguageSheet } = useLanguageSheet(control);
  const summary = useBodySummary(control);
  const { isTwoPane, sidePaneWidth, gutter } = useLayout();

  // In a two-pane window Save sits in the header, which leaves more room above the keyboard.
  const saveButton = (
    <Button
      label="Save"
      isCompact={isTwoPane}
      isLoading={isSaving}
      onPress={submitForm}
      style={styles.saveButton}
    />
  );

  return (
    <ScreenScaffold
      header={
        <CompactHeader
          title={entry ? 'Edit talk' : 'Add a talk'}
          backIcon="close"
          onBack={() => navigation.goBack()}
        >
          {isTwoPane && saveButton}
        </CompactHeader>
      }
      footer={!isTwoPane && saveButton}
    >
      <Stack gap="lg" style={isTwoPane && [styles.panes, { gap: gutter }]}>
        <Stack gap="lg" flex={isTwoPane ? 1 : undefined}>
          <Controller
            control={control}
            name="title"
            render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
              <TextField
                ref={ref}
                label="Title"
                placeholder="Wedding toast, keynote, poem…"
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                error={fieldState.error?.message}
                returnKeyType="done"
              />
            )}
          />
          <BodyField control={control} summary={summary} />
          {summary?.hasScriptMismatch && (
            <LanguageMismatchNotice control={control} onPressLanguage={openLanguageSheet} />
          )}
          {entry && <ReadinessResetNote control={control} entry={entry} />}
        </Stack>
        <Stack gap="lg" style={isTwoPane && { width: sidePaneWidth }}>
          <TimingFields
            control={control}
            speakingSeconds={summary?.speakingSeconds ?? 0}
            onPressDate={openDateSheet}
          />
          <OptionRows
            control={control}
            onRemindersChange={setRemindersOn}
            onPressLanguage={openLanguageSheet}
          />
        </Stack>
      </Stack>
      <TalkDateSheet control={control} {...dateSheet} />
      <LanguageSheet {...languageSheet} />
      <ConfirmDialog
        {...leaveConfirmation}
        title="Discard your changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  saveButton: { minWidth: 120 },
});

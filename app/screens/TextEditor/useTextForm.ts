import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { showErrorToast } from '@/design-system';
import { TextLimitError } from '@/domain/library/TextLimitError';
import type { TextInput } from '@/domain/library/editText';
import type { TalkAt, TextRecord } from '@/domain/records/text';
import { formatDuration } from '@/domain/text/formatDuration';
import { SAVE_ERROR_MESSAGE } from '@/hooks/runWithSaveErrorToast';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useRootNavigation } from '@/routes';
import { useStores } from '@/stores/StoresContext';

import { textFormSchema, type TextFormValues } from './textFormSchema';

export type TextFormControl = Control<TextFormValues, unknown, TextInput>;

function formatSlot(slotSeconds: number): string {
  return slotSeconds % 60 === 0 ? String(slotSeconds / 60) : formatDuration(slotSeconds);
}

function getDefaultValues(text: TextRecord | undefined, defaultLocale: string): TextFormValues {
  if (!text)
    return {
      title: '',
      body: '',
      slot: '',
      talkAt: null,
      remindersOn: false,
      locale: defaultLocale,
    };
  const { title, body, talkAt, remindersOn, locale, slotSeconds } = text;
  return {
    title,
    body,
    talkAt,
    remindersOn,
    locale,
    slot: slotSeconds === null ? '' : formatSlot(slotSeconds),
  };
}

/** Edits `text`, or adds a text when it is undefined. */
export function useTextForm(text: TextRecord | undefined) {
  const navigation = useRootNavigation();
  const { library, reminders, settings } = useStores();
  const { control, handleSubmit, getValues, setValue, formState } = useForm<
    TextFormValues,
    unknown,
    TextInput
  >({
    resolver: zodResolver(textFormSchema),
    defaultValues: getDefaultValues(text, settings.getState().settings.locale),
  });
  // `isPrompt` marks the sheet that Save opens once for a new text without a date.
  const [dateSheet, setDateSheet] = useState({ isOpen: false, isPrompt: false });
  const [wasDateOffered, setWasDateOffered] = useState(text !== undefined);
  const [wereRemindersChosen, setWereRemindersChosen] = useState(false);
  const [savedTextId, setSavedTextId] = useState<string | null>(null);
  // A ref, because a second tap can arrive before the render that disables its button.
  const hasSaveStartedRef = useRef(false);

  const leaveConfirmation = useLeaveConfirmation(formState.isDirty && savedTextId === null);

  // Navigating in an effect lets the leave confirmation switch off first.
  useEffect(() => {
    if (savedTextId !== null) navigation.popTo('TextDetail', { textId: savedTextId });
  }, [navigation, savedTextId]);

  const saveText = async (input: TextInput) => {
    if (hasSaveStartedRef.current) return;
    hasSaveStartedRef.current = true;
    try {
      if (text) await library.getState().updateText(text.id, input);
      const { id } = text ?? (await library.getState().addText(input));
      if (input.remindersOn && !settings.getState().settings.hasRequestedNotifications) {
        void reminders.getState().requestPermission();
      }
      setSavedTextId(id);
    } catch (error) {
      hasSaveStartedRef.current = false;
      if (error instanceof TextLimitError) navigation.navigate('Plans', { limit: 'texts' });
      else showErrorToast(SAVE_ERROR_MESSAGE);
    }
  };

  const openDateSheet = (isPrompt: boolean) => {
    Keyboard.dismiss();
    setWasDateOffered(true);
    setDateSheet({ isOpen: true, isPrompt });
  };

  const closeDateSheet = () => setDateSheet({ ...dateSheet, isOpen: false });

  const applyTalkAt = (talkAt: TalkAt | null) => {
    const isFirstDate = talkAt !== null && getValues('talkAt') === null;
    if (isFirstDate && !wereRemindersChosen) setValue('remindersOn', true, { shouldDirty: true });
    setValue('talkAt', talkAt, { shouldDirty: true });
    closeDateSheet();
    if (dateSheet.isPrompt) void handleSubmit(saveText)();
  };

  const setRemindersOn = (remindersOn: boolean) => {
    setWereRemindersChosen(true);
    setValue('remindersOn', remindersOn, { shouldDirty: true });
    if (remindersOn) void reminders.getState().requestPermission();
  };

  const submitForm = () =>
    void handleSubmit((input) => (wasDateOffered ? saveText(input) : openDateSheet(true)))();

  return {
    control,
    isSaving: formState.isSubmitting || savedTextId !== null,
    leaveConfirmation,
    dateSheet: { ...dateSheet, onApply: applyTalkAt, onClose: closeDateSheet },
    openDateSheet: () => openDateSheet(false),
    setRemindersOn,
    submitForm,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { slotInputSchema } from '@/components/slotInputSchema';
import { BottomSheet, Button, Text, TextField } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { estimateSpeakingSeconds } from '@/domain/text/estimateSpeakingSeconds';
import { formatDuration } from '@/domain/text/formatDuration';
import { SAVE_ERROR_MESSAGE } from '@/hooks/runWithSaveErrorToast';
import { useLibraryStore } from '@/stores/StoresContext';

const slotFormSchema = z.object({ slot: slotInputSchema });

interface SlotFormProps {
  text: TextRecord;
  onClose: () => void;
}

export function SlotSheet({ isOpen, text, onClose }: SlotFormProps & { isOpen: boolean }) {
  return (
    <BottomSheet isOpen={isOpen} title="Time slot" onClose={onClose}>
      <SlotForm text={text} onClose={onClose} />
    </BottomSheet>
  );
}

function SlotForm({ text, onClose }: SlotFormProps) {
  const updateText = useLibraryStore((state) => state.updateText);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(slotFormSchema),
    defaultValues: { slot: text.slotSeconds === null ? '' : formatDuration(text.slotSeconds) },
  });
  const saveSlot = handleSubmit(({ slot }) =>
    updateText(text.id, { slotSeconds: slot }).then(onClose, () =>
      setError('slot', { message: SAVE_ERROR_MESSAGE }),
    ),
  );

  return (
    <>
      <Controller
        control={control}
        name="slot"
        render={({ field, fieldState }) => (
          <TextField
            label="Minutes"
            placeholder="5 or 2:30"
            value={field.value}
            error={fieldState.error?.message}
            autoFocus
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={() => void saveSlot()}
          />
        )}
      />
      <Text variant="small" color="secondary">
        This text takes about {formatDuration(estimateSpeakingSeconds(text.wordCount))} to say.
      </Text>
      <Button label="Save" isLoading={formState.isSubmitting} onPress={() => void saveSlot()} />
    </>
  );
}

import { useWatch } from 'react-hook-form';

import { InlineNote } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';

import type { TextFormControl } from './useTextForm';

/** Appears when the user changes a body that has been recited. */
export function ReadinessResetNote({
  control,
  entry: { text, recitations },
}: {
  control: TextFormControl;
  entry: LibraryEntry;
}) {
  const body = useWatch({ control, name: 'body' });
  const wasRecited = recitations.some(({ revisionId }) => revisionId === text.revisionId);
  if (body === text.body || !wasRecited) return null;
  return (
    <InlineNote tone="info" message="Changing the text resets readiness. Your past results stay." />
  );
}

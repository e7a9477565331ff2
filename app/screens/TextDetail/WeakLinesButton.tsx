import { useMemo } from 'react';

import { Button } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getWeakLineRanges } from '@/domain/mastery/weakLines';
import { useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

export function WeakLinesButton({ entry: { text, mastery } }: { entry: LibraryEntry }) {
  const navigation = useRootNavigation();
  const weakLineRanges = useMemo(
    () => getWeakLineRanges(mastery, getParsedText(text)),
    [mastery, text],
  );
  if (weakLineRanges.length === 0) return null;
  return (
    <Button
      label="Practice weak lines"
      icon="target"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('Practice', { textId: text.id, weakLineRanges })}
    />
  );
}

import { useWatch } from 'react-hook-form';

import { Button, NoticeCard } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';

import type { TextFormControl } from './useTextForm';

interface LanguageMismatchNoticeProps {
  control: TextFormControl;
  onPressLanguage: () => void;
}

export function LanguageMismatchNotice({ control, onPressLanguage }: LanguageMismatchNoticeProps) {
  const locale = useWatch({ control, name: 'locale' });
  return (
    <NoticeCard
      icon="language"
      color="blue"
      title={`This doesn't look like ${getLanguageName(locale)}`}
      message="Scoring and read-back need the language it's written in."
    >
      <Button label="Choose language" variant="secondary" isCompact onPress={onPressLanguage} />
    </NoticeCard>
  );
}

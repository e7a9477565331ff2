import { type ReactNode, useState } from 'react';

import { Button, NoticeCard } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';
import { useServices } from '@/services/ServicesContext';

const MESSAGES = {
  idle: 'Download it once, and scoring works offline from then on.',
  downloading: 'Downloading. This can take a few minutes.',
  started: 'Your device is downloading it in the background. Check again in a minute.',
  failed: "The download didn't go through. Check your connection and try again.",
};

interface DownloadNoticeProps {
  locale: string;
  onCheckAgain: () => void;
  /** The alternatives to downloading. */
  children: ReactNode;
}

export function DownloadNotice({ locale, onCheckAgain, children }: DownloadNoticeProps) {
  const { recognizer } = useServices();
  const [status, setStatus] = useState<keyof typeof MESSAGES>('idle');

  const downloadLanguage = async () => {
    setStatus('downloading');
    const result = await recognizer.downloadLanguage(locale);
    if (result === 'installed') onCheckAgain();
    else setStatus(result);
  };

  return (
    <NoticeCard
      icon="download"
      color="blue"
      title={`${getLanguageName(locale)} needs a download`}
      message={MESSAGES[status]}
    >
      {status === 'started' ? (
        <Button label="Check again" onPress={onCheckAgain} />
      ) : (
        <Button
          label="Download language"
          isLoading={status === 'downloading'}
          onPress={() => void downloadLanguage()}
        />
      )}
      {children}
    </NoticeCard>
  );
}

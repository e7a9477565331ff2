import { useEffect, useState } from 'react';

import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { useServices } from '@/services/ServicesContext';
import type { VoiceCheck } from '@/services/Synthesizer';

/** Finds the voice for `locale`. `voiceCheck` is null until the device has answered. */
export function useVoiceCheck(locale: string) {
  const { reader } = useServices();
  const [voiceCheck, setVoiceCheck] = useState<VoiceCheck | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  const requestCheck = () => setRequestCount((count) => count + 1);

  useEffect(() => {
    let isCurrent = true;
    void reader.checkVoice(locale).then((result) => {
      if (isCurrent) setVoiceCheck(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [reader, locale, requestCount]);

  // Voices are installed and removed in the system settings.
  useLifecycleEvent('active', requestCheck);

  const retryVoiceCheck = () => {
    setVoiceCheck(null);
    requestCheck();
  };

  return { voiceCheck, retryVoiceCheck };
}

import { useEffect, useState } from 'react';

import type { RecognizerAvailability } from '@/services/Recognizer';
import { useServices } from '@/services/ServicesContext';

import { useLifecycleEvent } from './useLifecycleEvent';

interface CheckResult {
  locale: string;
  availability: RecognizerAvailability;
}

/**
 * Checks whether `locale` can be transcribed on this device. A return to the foreground checks
 * again and keeps the previous answer meanwhile; `checkAgain` goes back to `checking`.
 */
export function useRecognizerAvailability(locale: string): {
  availability: RecognizerAvailability | 'checking';
  checkAgain: () => void;
} {
  const { recognizer } = useServices();
  const [result, setResult] = useState<CheckResult | null>(null);
  const [checkCount, setCheckCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void recognizer.getAvailability(locale).then((availability) => {
      if (isCurrent) setResult({ locale, availability });
    });
    return () => {
      isCurrent = false;
    };
  }, [recognizer, locale, checkCount]);

  const requestCheck = () => setCheckCount((count) => count + 1);
  useLifecycleEvent('active', requestCheck);

  return {
    availability: result?.locale === locale ? result.availability : 'checking',
    checkAgain: () => {
      setResult(null);
      requestCheck();
    },
  };
}

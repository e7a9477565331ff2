const FALLBACK_LOCALE = 'en-US';

/** By Emily Dickinson, as published in 1890. It is in the public domain. */
export const SAMPLE_TEXT = {
  title: 'If I can stop one heart from breaking',
  body: [
    'If I can stop one heart from breaking,',
    'I shall not live in vain;',
    'If I can ease one life the aching,',
    'Or cool one pain,',
    'Or help one fainting robin',
    'Unto his nest again,',
    'I shall not live in vain.',
  ].join('\n'),
  /** Fixed, so that the runs of two merged samples share one revision. Change it with `body`. */
  revisionId: 'sample',
};

/** Returns `userLocale` if it is a variety of English, because the sample is in English. */
export function getSampleLocale(userLocale: string): string {
  return userLocale.startsWith('en-') ? userLocale : FALLBACK_LOCALE;
}

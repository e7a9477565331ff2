import type { IconName, TileColor } from '@/design-system';
import { OFFLINE_TRUST_DAYS } from '@/domain/entitlement/isEntitlementPaid';
import { FREE_RECITATION_LIMIT, FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import type { LegalPage } from '@/routes';

import { CMU_NOTICE, SCOWL_NOTICE, WORDNET_NOTICE } from './licenceNotices';

export interface LegalSection {
  icon: IconName;
  color: TileColor;
  heading: string;
  body: string;
}

interface LegalDocument {
  headline: string;
  summary: string;
  sections: LegalSection[];
}

const PRIVACY: LegalDocument = {
  headline: 'Your voice never leaves this device.',
  summary:
    'Heartsay has no account, no ads, no analytics and no server. We never see what you write or hear what you say.',
  sections: [
    {
      icon: 'mic',
      color: 'red',
      heading: 'Your voice',
      body: "The microphone is on only while you recite. This device turns your speech into words, and the audio is never saved or sent. If it can't do that for a language, scoring stays off.",
    },
    {
      icon: 'personVoice',
      color: 'purple',
      heading: 'The words it heard',
      body: 'The words heard in a scored recitation are saved as text with its result, so you can look back at it. Deleting a text deletes its results and heard words from this device.',
    },
    {
      icon: 'library',
      color: 'blue',
      heading: 'Your library',
      body: "Your texts, results and settings are stored on this device. If your device backs itself up, to iCloud or Google for example, they are in that backup, heard words too. You control this in your device's settings.",
    },
    {
      icon: 'upload',
      color: 'green',
      heading: 'Backups you export',
      body: "A backup file holds your texts, schedules and results, with any wrong or extra words. The full list of heard words is added only if you choose. The file isn't encrypted, and goes only where you send it.",
    },
    {
      icon: 'alert',
      color: 'yellow',
      heading: 'Reminders and read-back',
      body: "Reminders are scheduled on this device and can show a text's title on your lock screen. Read-back hands your text to this device's own speech voices.",
    },
    {
      icon: 'star',
      color: 'purple',
      heading: 'Purchases',
      body: 'Your app store handles payment under its own privacy policy. Heartsay asks it only for prices and which plan you own, and never sees your card details.',
    },
  ],
};

const TERMS: LegalDocument = {
  headline: 'The terms, in plain words.',
  summary:
    "They apply when you use Heartsay, together with your app store's standard terms. They don't limit your rights as a consumer.",
  sections: [
    {
      icon: 'sparkle',
      color: 'green',
      heading: 'The free plan',
      body: `It holds ${FREE_TEXT_LIMIT} texts and ${FREE_RECITATION_LIMIT} scored recitations, with no time limit. Hiding modes, read-back, the timer, reviews and backup are included. A paid plan removes both limits.`,
    },
    {
      icon: 'repeat',
      color: 'blue',
      heading: 'Subscriptions and trials',
      body: "Your store account is charged when you confirm, or when a free trial ends. The plan then renews each month or year. To stop it, cancel in your store settings at least 24 hours before it renews. Deleting the app doesn't cancel it.",
    },
    {
      icon: 'star',
      color: 'yellow',
      heading: 'Lifetime and refunds',
      body: "Lifetime is one payment. It doesn't cancel a subscription you already have. Every plan belongs to the store account that bought it, and that store handles refunds.",
    },
    {
      icon: 'hourglass',
      color: 'purple',
      heading: 'When a plan ends',
      body: `Your texts and results stay, and the free limits return. They also return after ${OFFLINE_TRUST_DAYS} days without reaching the store, until Heartsay can check your plan again.`,
    },
    {
      icon: 'document',
      color: 'blue',
      heading: 'Your texts',
      body: "They stay yours. Add only texts that you're allowed to use. We keep no copy, so export a backup of anything you'd hate to lose.",
    },
    {
      icon: 'target',
      color: 'red',
      heading: 'Scores are a guide',
      body: "Scoring relies on this device's speech recognition, which can mishear and doesn't cover every language. Heartsay is a practice aid, provided as it is, and can't promise how the day will go.",
    },
  ],
};

const LICENCES: LegalDocument = {
  headline: 'Made with open work.',
  summary: 'Thank you to the people who share these letters, icons and word lists.',
  sections: [
    {
      icon: 'textSize',
      color: 'blue',
      heading: 'Inter',
      body: 'Copyright 2020 The Inter Project Authors. Licensed under the SIL Open Font License, Version 1.1.',
    },
    {
      icon: 'sparkle',
      color: 'purple',
      heading: 'Fluent System Icons',
      body: 'Copyright (c) 2020 Microsoft Corporation. Licensed under the MIT License.',
    },
    { icon: 'personVoice', color: 'red', heading: 'CMU Pronouncing Dictionary', body: CMU_NOTICE },
    { icon: 'library', color: 'yellow', heading: 'WordNet', body: WORDNET_NOTICE },
    { icon: 'book', color: 'green', heading: 'SCOWL', body: SCOWL_NOTICE },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalPage, LegalDocument> = {
  privacy: PRIVACY,
  terms: TERMS,
  licences: LICENCES,
};

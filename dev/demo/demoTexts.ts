export interface DemoText {
  id: string;
  title: string;
  body: string;
  daysUntilTalk: number | null;
  slotSeconds: number | null;
  /** Whole-text runs. Each one drops every `dropInterval`-th word and says `spokenShare` of the text. */
  runs: { daysAgo: number; dropInterval: number; spokenShare: number }[];
}

const WEDDING_TOAST = `Good evening, everyone. For those who don't know me, I'm Maya's older brother, which means I have been taking her advice for twenty-nine years and admitting it for about two.

When Maya was six, she drew a map of our street and marked every house that had a dog. She has always wanted to know where the good things are. So when she called to say that she had met someone called Daniel, I knew she had found one.

Daniel, you listen as if nothing else were happening. You learned our grandmother's card game, and you had the good sense to lose.

[Raise glass] May your days be long, your arguments short, and your map never finished. To Maya and Daniel!`;

const SEED_PITCH = `[Slide 1] Last year, 40% of small clinics still booked visits by phone. That is 2.5 million hours on hold, and every one of those hours belongs to somebody who is unwell, or to somebody who is looking after them.

[Slide 2] We started in 2024 with one question: what if nobody had to wait? We sat behind the front desk of twelve clinics for a summer, and we counted every call. Most of them asked for the same three things, and none of those needed a person.

[Slide 3] So we built a calendar that answers for itself. It takes ten minutes to set up, it speaks six languages, and it fills a cancelled visit before the receptionist has put down her coffee. Today 310 clinics use it, and not one has left.

[Slide 4] We are raising $2.5M to reach the next three thousand. We know who they are, we know what they need, and we would love to have you with us. Thank you.`;

/** Emily Dickinson, in the text of 1891, which is in the public domain. */
const POEM = `Hope is the thing with feathers
That perches in the soul,
And sings the tune without the words,
And never stops at all,

And sweetest in the gale is heard;
And sore must be the storm
That could abash the little bird
That kept so many warm.

I've heard it in the chillest land,
And on the strangest sea;
Yet, never, in extremity,
It asked a crumb of me.`;

export const DEMO_TEXTS: DemoText[] = [
  {
    id: 'demo-toast',
    title: 'Wedding toast',
    body: WEDDING_TOAST,
    daysUntilTalk: 3,
    slotSeconds: 120,
    runs: [
      { daysAgo: 5, dropInterval: 8, spokenShare: 1 },
      { daysAgo: 4, dropInterval: 70, spokenShare: 1 },
      { daysAgo: 1, dropInterval: 100, spokenShare: 1 },
    ],
  },
  {
    id: 'demo-pitch',
    title: 'Seed round pitch',
    body: SEED_PITCH,
    daysUntilTalk: 12,
    slotSeconds: 90,
    runs: [
      { daysAgo: 6, dropInterval: 100, spokenShare: 0.3 },
      { daysAgo: 5, dropInterval: 45, spokenShare: 0.55 },
      { daysAgo: 4, dropInterval: 4, spokenShare: 0.9 },
      { daysAgo: 4, dropInterval: 4, spokenShare: 1 },
      { daysAgo: 3, dropInterval: 7, spokenShare: 1 },
    ],
  },
  {
    id: 'demo-poem',
    title: 'Hope is the thing with feathers',
    body: POEM,
    daysUntilTalk: null,
    slotSeconds: null,
    runs: [],
  },
];

import { formatStudyStep } from '@/components/formatStudyStep';
import { Button } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { listTodaySteps } from '@/domain/studyPlan/listTodaySteps';
import { useStartStudyStep } from '@/hooks/useStartStudyStep';
import { createStudyPlanInput } from '@/stores/createStudyPlanInput';

/** Learn steps always use Practice, so they are the same with and without scoring. */
const UNSCORED_TOOLS = { canScore: false, remainingRecitationCount: 0 };

/** A new text is due at once. This offers today's Learn step, which uses no recitation. */
export function LearnFirstButton({ entry, now }: { entry: LibraryEntry; now: Date }) {
  const startStudyStep = useStartStudyStep();
  const input = createStudyPlanInput(entry, UNSCORED_TOOLS, now);
  const step = listTodaySteps(input).find(({ kind, isDone }) => kind === 'learn' && !isDone);
  if (!step) return null;

  const label = `${formatStudyStep(step, input.parsedText)} first`;
  return (
    <Button
      label={label}
      aria-label={`${label}, ${entry.text.title}`}
      icon="book"
      variant="secondary"
      isCompact
      onPress={() => startStudyStep(entry.text, step)}
    />
  );
}

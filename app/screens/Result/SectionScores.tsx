import { getScoreFill } from '@/components/ScoreRing';
import { Card, Row, SegmentedBar, Stack, Text } from '@/design-system';
import { listRunSections } from '@/domain/recite/runProgress';
import { computeRangeScorePct, type WordMarks } from '@/domain/result/markWords';
import type { IndexRange, ParsedText } from '@/domain/text/types';

interface SectionScoresProps {
  parsedText: ParsedText;
  sectionRange: IndexRange | null;
  marks: WordMarks;
}

/** The score of each section of a run that has several. */
export function SectionScores({ parsedText, sectionRange, marks }: SectionScoresProps) {
  const sections = listRunSections({ parsedText, sectionRange });
  if (sections.length < 2) return null;

  return (
    <Card gap="lg">
      <Text role="heading" variant="overline" color="secondary">
        By section
      </Text>
      {sections.map(({ sectionNumber, title, wordRange }) => {
        const scorePct = computeRangeScorePct(marks, wordRange);
        const isReached = wordRange.start < marks.reachedRange.end;
        return (
          <Stack key={sectionNumber} accessible gap="sm">
            <Row gap="md">
              <Stack flex={1}>
                <Text variant="smallStrong" numberOfLines={1}>
                  {sectionNumber} · {title}
                </Text>
              </Stack>
              <Text variant="label" color="secondary" isTabular>
                {isReached ? `${scorePct}%` : 'Not reached'}
              </Text>
            </Row>
            <SegmentedBar
              segments={[{ weight: 1, fill: getScoreFill(scorePct), progress: scorePct / 100 }]}
            />
          </Stack>
        );
      })}
    </Card>
  );
}

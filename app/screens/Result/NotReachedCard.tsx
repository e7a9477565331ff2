import { formatCount } from '@/components/formatCount';
import { Card, Icon, Row, Text } from '@/design-system';
import { getWordRangeText } from '@/domain/text/getWordRangeText';
import { getRangeLength } from '@/domain/text/ranges';
import type { IndexRange, ParsedText } from '@/domain/text/types';

const PREVIEW_WORD_COUNT = 20;

interface NotReachedCardProps {
  parsedText: ParsedText;
  wordRange: IndexRange;
  /** The extra words that were heard after the last reached word. */
  extraWords: string | undefined;
}

/** Stands for the stretch that the speaker did not reach, and shows how it begins. */
export function NotReachedCard({ parsedText, wordRange, extraWords }: NotReachedCardProps) {
  const previewEnd = Math.min(wordRange.end, wordRange.start + PREVIEW_WORD_COUNT);
  const preview = getWordRangeText(parsedText, { start: wordRange.start, end: previewEnd });
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon name="flag" color="accent" />
        <Text role="heading" variant="bodyStrong">
          {formatCount(getRangeLength(wordRange), 'word')} not reached
        </Text>
      </Row>
      <Text color="secondary">{previewEnd < wordRange.end ? `${preview}…` : preview}</Text>
      {extraWords !== undefined && <Text variant="small">Heard instead: “{extraWords}”</Text>}
      <Text variant="caption" color="secondary">
        These count as dropped.
      </Text>
    </Card>
  );
}

import type { Paragraph, Token } from '@/domain/text/types';

type Direction = Paragraph['direction'];

const OPENING_PUNCTUATION = /[\p{Ps}\p{Pi}¿¡]+$/u;
/** French sets these marks apart from their word with a space, which must not wrap. */
const SPACED_CLOSING_PUNCTUATION = /^[!?;:]/;
const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;

/** At most one word or annotation with its punctuation. Rows wrap only between clusters. */
export interface Cluster {
  prefix: string;
  /** Null for punctuation that stands alone. */
  token: Token | null;
  suffix: string;
  hasTrailingSpace: boolean;
}

/** Adjacent clusters that read in one direction. */
export interface ClusterRun {
  direction: Direction;
  clusters: Cluster[];
}

export function createClusters(tokens: readonly Token[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const token of tokens) {
    const lastCluster = clusters.at(-1);
    if (token.kind === 'space') {
      if (lastCluster) lastCluster.hasTrailingSpace = true;
    } else if (token.kind === 'punctuation') {
      appendPunctuation(clusters, token.text);
    } else if (token.kind !== 'markup') {
      const prefix = takePrefix(clusters);
      clusters.push({ prefix, token, suffix: '', hasTrailingSpace: false });
    }
  }
  return clusters;
}

function appendPunctuation(clusters: Cluster[], punctuation: string): void {
  const lastCluster = clusters.at(-1);
  if (lastCluster && !lastCluster.hasTrailingSpace) {
    lastCluster.suffix += punctuation;
  } else if (lastCluster && SPACED_CLOSING_PUNCTUATION.test(punctuation)) {
    lastCluster.suffix += `\u00A0${punctuation}`;
    lastCluster.hasTrailingSpace = false;
  } else {
    clusters.push({ prefix: '', token: null, suffix: punctuation, hasTrailingSpace: false });
  }
}

/** Removes and returns the trailing punctuation of `clusters` that belongs to the next word. */
function takePrefix(clusters: Cluster[]): string {
  const lastCluster = clusters.at(-1);
  if (!lastCluster || lastCluster.hasTrailingSpace) return '';
  if (lastCluster.token === null) {
    clusters.pop();
    return lastCluster.suffix;
  }
  const prefix = OPENING_PUNCTUATION.exec(lastCluster.suffix.slice(-2))?.[0] ?? '';
  lastCluster.suffix = lastCluster.suffix.slice(0, lastCluster.suffix.length - prefix.length);
  return prefix;
}

/** Groups clusters by direction. One without letters, such as a number, continues the last run. */
export function groupByDirection(
  clusters: readonly Cluster[],
  baseDirection: Direction,
): ClusterRun[] {
  const runs: ClusterRun[] = [];
  for (const cluster of clusters) {
    const lastRun = runs.at(-1);
    const direction =
      getLetterDirection(cluster.token?.text ?? '') ?? lastRun?.direction ?? baseDirection;
    if (lastRun?.direction === direction) lastRun.clusters.push(cluster);
    else runs.push({ direction, clusters: [cluster] });
  }
  return runs;
}

function getLetterDirection(text: string): Direction | null {
  if (RTL_LETTER.test(text)) return 'rtl';
  return LETTER.test(text) ? 'ltr' : null;
}

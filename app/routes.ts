import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ReciteHiding } from '@/domain/recite/reciteHiding';
import type { HidingMode } from '@/domain/records/fields';
import type { IndexRange } from '@/domain/text/types';

export type TabParamList = {
  Library: undefined;
  Review: undefined;
  Settings: undefined;
};

interface PassageParams {
  textId: string;
  /** Omitted for the whole text. */
  sectionRange?: IndexRange;
}

/** An action that a free limit can block. Plans resumes it after a purchase. */
export type LimitedAction =
  | { type: 'addText' }
  | { type: 'addSample' }
  | { type: 'recite'; params: RootStackParamList['Recite'] };

export type LegalPage = 'terms' | 'privacy' | 'licences';

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without a `textId` it adds a text. */
  TextEditor: { textId: string } | undefined;
  TextDetail: { textId: string };
  Practice: PassageParams & {
    /** Ranges of line indexes. When set, Practice shows only these weak lines. */
    weakLineRanges?: IndexRange[];
    /** Overrides the default, which is usually the text's last mode. */
    initialMode?: HidingMode;
    startsWithTypedRecall?: boolean;
  };
  ReadBack: PassageParams;
  Recite: PassageParams & { hiding?: ReciteHiding };
  Result: {
    textId: string;
    recitationId: string;
    /** True when the run has just ended, and false when it is opened from the history. */
    isNewRun: boolean;
    /** The hiding of a run that has just ended, which Retry repeats. */
    hiding?: ReciteHiding;
  };
  Timer: { textId: string };
  Plans: { limit: 'texts' | 'recitations'; blockedAction?: LimitedAction } | undefined;
  Legal: { page: LegalPage };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

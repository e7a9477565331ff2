import { useCallback, useState } from 'react';

import { useLayout } from '@/design-system';

import type { DetailTab } from './DetailTabs';

type Overlay = 'readiness' | 'history' | 'section' | 'delete';

const SINGLE_PANE_TABS: readonly DetailTab[] = ['sections', 'fullText', 'plan'];
/** The second pane holds the full text. */
const TWO_PANE_TABS: readonly DetailTab[] = ['sections', 'plan'];

/** The selected tab and the one open sheet or dialog. Both survive rotation. */
export function useDetailView() {
  const tabs = useLayout().isTwoPane ? TWO_PANE_TABS : SINGLE_PANE_TABS;
  const [selectedTab, selectTab] = useState<DetailTab>('sections');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  // It outlives the sheet, whose content stays visible while it fades out.
  const [sectionIndex, setSectionIndex] = useState(0);

  const openSection = useCallback((index: number) => {
    setSectionIndex(index);
    setOverlay('section');
  }, []);

  return {
    tabs,
    activeTab: tabs.includes(selectedTab) ? selectedTab : 'sections',
    selectTab,
    overlay,
    openOverlay: (name: Overlay) => setOverlay(name),
    closeOverlay: () => setOverlay(null),
    sectionIndex,
    openSection,
  };
}

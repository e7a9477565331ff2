import { Chip, Row } from '@/design-system';

const TAB_LABELS = { sections: 'Sections', fullText: 'Full text', plan: 'Plan' };

export type DetailTab = keyof typeof TAB_LABELS;

interface DetailTabsProps {
  tabs: readonly DetailTab[];
  activeTab: DetailTab;
  onSelect: (tab: DetailTab) => void;
}

export function DetailTabs({ tabs, activeTab, onSelect }: DetailTabsProps) {
  return (
    <Row role="tablist" gap="sm" wraps>
      {tabs.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          label={TAB_LABELS[tab]}
          isSelected={tab === activeTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </Row>
  );
}

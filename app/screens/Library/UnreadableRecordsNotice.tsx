import { formatCount } from '@/components/formatCount';
import { NoticeCard } from '@/design-system';
import { useLibraryStore } from '@/stores/StoresContext';

export function UnreadableRecordsNotice() {
  const recordCount = useLibraryStore((state) => state.unreadableRecordCount);
  if (recordCount === 0) return null;
  return (
    <NoticeCard
      icon="info"
      color="blue"
      title={`${formatCount(recordCount, 'saved item')} couldn't be read`}
      message="Nothing was deleted, and everything else works. Updating Heartsay or importing a backup may help."
    />
  );
}

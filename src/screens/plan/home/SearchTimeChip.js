import { useState } from 'react';

import { SearchTimeForm } from './SearchTimeForm';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { useLocale } from '../../../context/useLocale';
import { usePlanStore } from '../../../hooks/useStores';
import { useSearchTimeLabel } from '../useSearchTimeLabel';

export function SearchTimeChip() {
  const { t } = useLocale();
  const { searchTime, setSearchTime } = usePlanStore((state) => state);
  const label = useSearchTimeLabel(searchTime);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSubmit(nextSearchTime) {
    setSearchTime(nextSearchTime);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon="time-outline"
        trailingIcon="chevron-down"
        label={label}
        isSelected={searchTime.timeMs !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('plan.time.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <SearchTimeForm searchTime={searchTime} onSubmit={handleSubmit} />
      </Sheet>
    </>
  );
}

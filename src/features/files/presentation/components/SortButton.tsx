import { useState } from 'react';

import { IconButton, OptionSheet } from '@/components';

import { SORT_ORDERS, useSortOrder } from '../../data/useSortOrder';
import { useFilesTranslation } from '../useFilesTranslation';

export function SortButton() {
  const t = useFilesTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { sortOrder, setSortOrder } = useSortOrder();
  return (
    <>
      <IconButton icon="swap-vert" label={t('sort.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortOrder}
          onSelect={setSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

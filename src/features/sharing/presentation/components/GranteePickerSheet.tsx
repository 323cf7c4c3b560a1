import { useState } from 'react';

import {
  Button,
  CheckIcon,
  EmptyState,
  GroupedCard,
  NextPageFooter,
  QueryContent,
  SearchBar,
  Sheet,
} from '@/components';
import type { Grantee } from '@/infrastructure/api/generated/schema';

import { useGranteeSearchQuery } from '../../data/granteeQueries';
import { includesGrantee, toggleGrantee } from '../../domain/granteeSelection';
import { useSharingTranslation } from '../useSharingTranslation';
import type { GranteeSelectionProps } from './GranteeChips';
import { GranteeRow } from './GranteeRow';

const MAX_QUERY_LENGTH = 100;

interface GranteeFilter {
  excludedIds?: readonly string[];
  includeSpaces?: boolean;
}

interface GranteePickerSheetProps extends GranteeFilter {
  title: string;
  onSelect: (grantees: Grantee[]) => void;
  onClose: () => void;
}

/** Searches the user directory for people and groups. It closes before it calls `onSelect`. */
export function GranteePickerSheet({
  title,
  onSelect,
  onClose,
  ...filter
}: GranteePickerSheetProps) {
  const t = useSharingTranslation();
  const [selection, setSelection] = useState<Grantee[]>([]);
  const count = selection.length;

  function confirmSelection() {
    onClose();
    onSelect(selection);
  }

  return (
    <Sheet
      isTall
      title={title}
      onClose={onClose}
      hasUnsavedChanges={count > 0}
      footer={
        <Button
          label={count > 0 ? t('picker.confirmCount', { count }) : t('picker.confirm')}
          isDisabled={count === 0}
          onPress={confirmSelection}
        />
      }
    >
      <GranteeSearch {...filter} selection={selection} onSelectionChange={setSelection} />
    </Sheet>
  );
}

function GranteeSearch({
  excludedIds = [],
  includeSpaces = false,
  ...selectionProps
}: GranteeFilter & GranteeSelectionProps) {
  const t = useSharingTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useGranteeSearchQuery(searchText.trim(), includeSpaces);
  return (
    <>
      <SearchBar
        placeholder={t('picker.search')}
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query}>
        {(grantees) => (
          <GranteeOptions
            {...selectionProps}
            grantees={grantees.filter(({ id }) => !excludedIds.includes(id))}
          />
        )}
      </QueryContent>
      {query.hasNextPage && <NextPageFooter query={query} />}
    </>
  );
}

function GranteeOptions({
  grantees,
  selection,
  onSelectionChange,
}: GranteeSelectionProps & { grantees: Grantee[] }) {
  const t = useSharingTranslation();
  if (grantees.length === 0) {
    return <EmptyState icon="person-search" message={t('picker.noResults')} />;
  }
  return (
    <GroupedCard>
      {grantees.map((grantee) => {
        const isChecked = includesGrantee(selection, grantee);
        return (
          <GranteeRow
            key={grantee.id}
            grantee={grantee}
            role="checkbox"
            isChecked={isChecked}
            value={<CheckIcon isChecked={isChecked} />}
            onPress={() => onSelectionChange(toggleGrantee(selection, grantee))}
          />
        );
      })}
    </GroupedCard>
  );
}

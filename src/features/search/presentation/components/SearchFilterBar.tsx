import { FilterBar, FilterChip, QueryContent, Text, type Option } from '@/components';
import type { FilterOption } from '@/infrastructure/api/generated/schema';

import { useFilterOptionsQuery, type SearchFilters } from '../../data/searchQueries';
import { useSearchTranslation } from '../useSearchTranslation';

const TYPE_OPTIONS = [
  { value: 'folder', icon: 'folder' },
  { value: 'text', icon: 'article' },
  { value: 'spreadsheet', icon: 'table-chart' },
  { value: 'presentation', icon: 'slideshow' },
  { value: 'pdf', icon: 'picture-as-pdf' },
  { value: 'image', icon: 'image' },
  { value: 'media', icon: 'play-circle' },
] as const;

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function convertToOption({ id, name }: FilterOption): Option<string> {
  return { value: id, label: name };
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const t = useSearchTranslation();
  const optionsQuery = useFilterOptionsQuery();
  const { spaces = [], tags = [], owners = [] } = optionsQuery.data ?? {};
  const loadedFilters = [
    { name: 'space', key: 'spaceId', options: spaces.map(convertToOption) },
    { name: 'tag', key: 'tag', options: tags.map((tag) => ({ value: tag, label: tag })) },
    { name: 'owner', key: 'ownerId', options: owners.map(convertToOption) },
  ] as const;

  return (
    <FilterBar>
      <FilterChip
        title={t('filters.type')}
        options={TYPE_OPTIONS.map((option) => ({ ...option, label: t(`types.${option.value}`) }))}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      {loadedFilters.map(({ name, key, options }) => (
        <FilterChip
          key={key}
          title={t(`filters.${name}`)}
          options={options}
          value={filters[key]}
          onChange={(value) => onChange({ ...filters, [key]: value })}
        >
          <QueryContent query={optionsQuery}>
            {() =>
              options.length === 0 && <Text color="secondaryText">{t(`noOptions.${name}`)}</Text>
            }
          </QueryContent>
        </FilterChip>
      ))}
    </FilterBar>
  );
}

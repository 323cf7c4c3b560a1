import { unionBy } from 'es-toolkit';

import { Chip, ChipGroup } from '@/components';
import type { Grantee } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { includesGrantee, toggleGrantee } from '../../domain/granteeSelection';
import { useGranteeLabels } from '../useGranteeLabels';

export interface GranteeSelectionProps {
  selection: Grantee[];
  onSelectionChange: (selection: Grantee[]) => void;
}

/** Shows the selected grantees, and `suggestions` that one tap selects. */
export function GranteeChips({
  selection,
  onSelectionChange,
  suggestions = [],
}: GranteeSelectionProps & { suggestions?: Grantee[] }) {
  const t = useCommonTranslation();
  const { getGranteeName } = useGranteeLabels();
  const grantees = unionBy(suggestions, selection, ({ id }) => id);
  if (grantees.length === 0) return null;
  return (
    <ChipGroup>
      {grantees.map((grantee) => {
        const name = getGranteeName(grantee);
        const isSelected = includesGrantee(selection, grantee);
        return (
          <Chip
            key={grantee.id}
            label={name}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'close' : 'add'}
            accessibilityLabel={isSelected ? t('removeNamed', { name }) : name}
            onPress={() => onSelectionChange(toggleGrantee(selection, grantee))}
          />
        );
      })}
    </ChipGroup>
  );
}

import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useWatch, type Control } from 'react-hook-form';

import { Banner, DateField, GroupedCard, SelectField, SwitchField, TextField } from '@/components';
import type { LinkPolicy, SharePermission } from '@/infrastructure/api/generated/schema';

import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type ShareOptions,
} from '../../domain/shareOptions';
import { useSharingTranslation } from '../useSharingTranslation';
import { PERMISSION_ICONS } from './PermissionBadge';

const INTERNAL_PERMISSIONS = ['view', 'comment', 'edit'] as const;
const LINK_PERMISSIONS = ['view', 'download'] as const;

interface OptionFieldsProps {
  control: Control<ShareOptions>;
  policy: LinkPolicy;
}

export function InternalOptionFields({ control, policy }: OptionFieldsProps) {
  const t = useSharingTranslation();
  const hasExpiry = useWatch({ control, name: 'hasExpiry' });
  return (
    <GroupedCard>
      <PermissionField
        control={control}
        options={INTERNAL_PERMISSIONS.map((value) => ({
          value,
          description: t(`permissionHints.${value}`),
        }))}
      />
      <SwitchField control={control} name="hasExpiry" title={t('options.hasExpiry')} icon="timer" />
      {hasExpiry && (
        <DateField
          control={control}
          name="expiryDate"
          title={t('options.expiryDate')}
          icon="event"
          minimumDate={parseISO(policy.minExpiryDate)}
        />
      )}
    </GroupedCard>
  );
}

export function LinkOptionFields({
  control,
  policy,
  hasStoredPassword = false,
}: OptionFieldsProps & { hasStoredPassword?: boolean }) {
  const t = useSharingTranslation();
  const [permission, hasPassword] = useWatch({ control, name: ['permission', 'hasPassword'] });
  return (
    <>
      <GroupedCard>
        <PermissionField
          control={control}
          options={LINK_PERMISSIONS.map((value) => ({
            value,
            description: t(`linkPermissionHints.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="expiryDate"
          title={t('options.expiryDate')}
          subtitle={t('options.maxDays', { count: policy.maxLinkDays })}
          icon="event"
          minimumDate={parseISO(policy.minExpiryDate)}
          maximumDate={endOfDay(parseISO(policy.maxExpiryDate))}
        />
        <SwitchField
          control={control}
          name="hasPassword"
          title={t('options.hasPassword')}
          subtitle={t('options.passwordLength', { count: MIN_PASSWORD_LENGTH })}
          icon="lock"
        />
      </GroupedCard>
      {hasPassword && (
        // The password stays readable, because the user has to pass it on.
        <TextField
          control={control}
          name="password"
          label={t('options.password')}
          hint={t(hasStoredPassword ? 'options.keepPasswordHint' : 'options.passwordHint')}
          maxLength={MAX_PASSWORD_LENGTH}
          autoFocus={!hasStoredPassword}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {permission === 'view' && (
        <Banner isInline tone="neutral" message={t('options.viewWarning')} />
      )}
    </>
  );
}

interface PermissionFieldProps {
  control: Control<ShareOptions>;
  options: { value: SharePermission; description: string }[];
}

function PermissionField({ control, options }: PermissionFieldProps) {
  const t = useSharingTranslation();
  const permission = useWatch({ control, name: 'permission' });
  return (
    <SelectField
      control={control}
      name="permission"
      title={t('options.permission')}
      icon={PERMISSION_ICONS[permission]}
      options={options.map((option) => ({
        ...option,
        icon: PERMISSION_ICONS[option.value],
        label: t(`permissions.${option.value}`),
      }))}
    />
  );
}

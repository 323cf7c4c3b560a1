import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { pickBy } from 'es-toolkit';
import { useForm } from 'react-hook-form';

import {
  Banner,
  Button,
  Card,
  Footer,
  FormError,
  getVisibleData,
  GroupedCard,
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
  SectionLabel,
  SwitchField,
  Text,
  TextField,
  useDiscardConfirmation,
  useSnackbar,
} from '@/components';
import type { School } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation, useLanguage } from '@/infrastructure/localization';

import { useUpdateSchoolMutation } from '../../data/adminMutations';
import { useSchoolQuery } from '../../data/adminQueries';
import { formatGigabytes } from '../../domain/gigabytes';
import { createSettingsSchema } from '../formSchemas';
import { useAdminTranslation } from '../useAdminTranslation';

const DAY_FIELDS = ['defaultLinkDays', 'maxLinkDays'] as const;
const QUOTA_FIELDS = [
  'defaultUserQuotaBytes',
  'defaultTeacherQuotaBytes',
  'defaultSpaceQuotaBytes',
] as const;

export function AdminSettingsScreen({ route }: StaticScreenProps<{ schoolId: string }>) {
  const t = useAdminTranslation();
  const query = useSchoolQuery(route.params.schoolId);
  const school = getVisibleData(query);
  return (
    <Screen>
      <Header title={t('settings.title')} subtitle={school?.name} />
      {school ? (
        <SettingsForm school={school} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function buildFormValues(school: School, language: string) {
  return {
    allowPublicLinks: school.allowPublicLinks,
    allowStudentPublicLinks: school.allowStudentPublicLinks,
    defaultLinkDays: String(school.defaultLinkDays),
    maxLinkDays: String(school.maxLinkDays),
    defaultUserQuotaBytes: formatGigabytes(school.defaultUserQuotaBytes, language),
    defaultTeacherQuotaBytes: formatGigabytes(school.defaultTeacherQuotaBytes, language),
    defaultSpaceQuotaBytes: formatGigabytes(school.defaultSpaceQuotaBytes, language),
    blockedExtensions: school.blockedExtensions.join(', '),
  };
}

function SettingsForm({ school }: { school: School }) {
  const t = useAdminTranslation();
  const tCommon = useCommonTranslation();
  const language = useLanguage();
  const { showMessage } = useSnackbar();
  const mutation = useUpdateSchoolMutation(school.id);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(createSettingsSchema(t)),
    defaultValues: buildFormValues(school, language),
  });
  const { isDirty, dirtyFields, errors } = formState;
  useDiscardConfirmation(isDirty);

  const saveSettings = handleSubmit((settings) => {
    // Sending only the edited fields keeps what another admin changed meanwhile.
    const changes = pickBy(settings, (_value, name) => name in dirtyFields);
    mutation.mutate(changes, {
      onSuccess(savedSchool) {
        reset(buildFormValues(savedSchool, language));
        showMessage(t('settings.saved'));
      },
    });
  });

  return (
    <>
      <ScrollContent>
        <SectionLabel>{t('links.title')}</SectionLabel>
        <GroupedCard>
          <SwitchField
            control={control}
            name="allowPublicLinks"
            icon="link"
            title={t('settings.allowPublicLinks')}
            subtitle={t('settings.allowPublicLinksHint')}
          />
          <SwitchField
            control={control}
            name="allowStudentPublicLinks"
            icon="school"
            title={t('settings.allowStudentPublicLinks')}
            subtitle={t('settings.allowStudentPublicLinksHint')}
          />
        </GroupedCard>
        <Card>
          {DAY_FIELDS.map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(`settings.${name}`)}
              inputMode="numeric"
            />
          ))}
        </Card>

        <SectionLabel>{t('settings.quotas')}</SectionLabel>
        <Card>
          {QUOTA_FIELDS.map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(`settings.${name}`)}
              inputMode="decimal"
            />
          ))}
          <Text variant="secondary">{t('settings.quotasHint')}</Text>
        </Card>

        <SectionLabel>{t('settings.firewall')}</SectionLabel>
        <Card>
          <TextField
            control={control}
            name="blockedExtensions"
            label={t('settings.blockedExtensions')}
            hint={t('settings.blockedExtensionsHint')}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </ScrollContent>
      <Footer>
        {Object.keys(errors).length > 0 && (
          <Banner isInline tone="error" icon="error-outline" message={t('settings.invalid')} />
        )}
        <FormError error={mutation.error} />
        <Button
          label={tCommon('save')}
          isDisabled={!isDirty}
          isLoading={mutation.isPending}
          onPress={saveSettings}
        />
      </Footer>
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, GroupedCard, IconTile, Logo, Screen, SwitchRow, Text } from '@/components';
import { useServices } from '@/infrastructure/device/services';
import { sizes, spacing } from '@/infrastructure/theme';

import { useAuthConfigQuery, useSignInMutation } from '../../data/signIn';
import { SignInNotice } from '../components/SignInNotice';
import { useAuthTranslation } from '../useAuthTranslation';

const BENEFITS = [
  { key: 'devices', icon: 'sync' },
  { key: 'collaboration', icon: 'groups' },
  { key: 'safety', icon: 'verified-user' },
] as const;
/** A lower window needs the room to keep the sign-in button in view. */
const MIN_HEIGHT_FOR_LARGE_LOGO = 700;

export function SignInScreen(): ReactElement {
  const t = useAuthTranslation();
  const { device } = useServices();
  const signIn = useSignInMutation();
  const [isTrustedDevice, setIsTrustedDevice] = useState(!device.isTablet);

  return (
    <Screen>
      <SafeAreaView style={styles.flexible}>
        <ScrollView contentContainerStyle={styles.content}>
          <Introduction />
          <View style={styles.actions}>
            <SignInNotice error={signIn.error} />
            <GroupedCard>
              <SwitchRow
                title={t('ownDevice.title')}
                subtitle={t(isTrustedDevice ? 'ownDevice.on' : 'ownDevice.off')}
                value={isTrustedDevice}
                onChange={setIsTrustedDevice}
              />
            </GroupedCard>
            <Button
              icon="school"
              label={t('signIn')}
              isLoading={signIn.isPending}
              onPress={() => signIn.mutate({ isTrustedDevice })}
              style={styles.signInButton}
            />
          </View>
          <LegalLinks />
        </ScrollView>
      </SafeAreaView>
    </Screen>
  );
}

function Introduction(): ReactElement {
  const t = useAuthTranslation();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_LOGO;
  return (
    <View style={[styles.introduction, isCompact && styles.compactIntroduction]}>
      <Logo size={isCompact ? 56 : 72} />
      <View>
        <Text role="heading" variant="screenTitle">
          Ranzen
        </Text>
        <Text color="secondaryText">{t('tagline')}</Text>
      </View>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.benefit}>
          <IconTile icon={icon} size={sizes.touchTarget} />
          <View style={styles.flexible}>
            <Text variant="rowTitle">{t(`benefits.${key}.title`)}</Text>
            <Text variant="secondary">{t(`benefits.${key}.description`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

function LegalLinks(): ReactElement {
  const t = useAuthTranslation();
  const { openUrl } = useServices();
  const { privacyUrl, legalUrl } = useAuthConfigQuery().data ?? {};
  return (
    <View style={styles.legalLinks}>
      {privacyUrl ? (
        <Button variant="text" label={t('privacy')} onPress={() => openUrl(privacyUrl)} />
      ) : null}
      {legalUrl ? (
        <Button variant="text" label={t('legal')} onPress={() => openUrl(legalUrl)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: spacing.xl },
  compactIntroduction: { gap: spacing.md, paddingVertical: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { gap: spacing.lg },
  signInButton: { minHeight: 56 },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { UnsentEditBanner } from '@/features/editor/presentation/components/UnsentEditBanner';
import { isPending, needsAttention } from '@/features/uploads/data/ScanTracker';
import { useTrackedUploads } from '@/features/uploads/data/useTrackedUploads';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useErrorMessage } from '@/infrastructure/localization';

import { useOperations } from '../../data/queueHooks';
import { useSyncTranslation } from '../useSyncTranslation';

/** In order of urgency; the banner shows the first that applies. */
const NOTICES = [
  { key: 'refused', tone: 'error', icon: 'error-outline' },
  { key: 'blocked', tone: 'error', icon: 'block' },
  { key: 'attention', tone: 'warning', icon: 'info-outline' },
  { key: 'queued', tone: 'warning', icon: 'schedule' },
  { key: 'uploading', tone: 'primary', icon: 'upload' },
  { key: 'scanning', tone: 'primary', icon: 'shield' },
] as const;

/** Says whether the user's work is safe, and leads to the queue. Shows nothing if all is well. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <QueueBanner />
      <UnsentEditBanner />
    </>
  );
}

function QueueBanner(): ReactElement | null {
  const t = useSyncTranslation();
  const getErrorMessage = useErrorMessage();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const operations = useOperations();
  const uploads = useTrackedUploads();

  const refusedOperations = operations.filter((operation) => operation.refusal);
  const unseenProblems = uploads.filter(needsAttention);
  const counts = {
    refused: refusedOperations.length,
    blocked: unseenProblems.filter((upload) => upload.node.scanState === 'blocked').length,
    attention: unseenProblems.length,
    queued: isOnline ? 0 : operations.length,
    uploading: operations.filter((operation) => operation.type === 'upload').length,
    scanning: isOnline ? uploads.filter(isPending).length : 0,
  };
  const notice = NOTICES.find(({ key }) => counts[key] > 0);
  if (!notice) return <OfflineBanner />;

  const onlyRefused = refusedOperations.length === 1 ? refusedOperations[0] : undefined;
  const message = onlyRefused
    ? `${onlyRefused.name}: ${getErrorMessage(onlyRefused.refusal)}`
    : t(`banner.${notice.key}`, { count: counts[notice.key] });
  return (
    <Banner
      tone={notice.tone}
      icon={isOnline ? notice.icon : 'cloud-off'}
      message={isOnline ? message : `${t('banner.offline')} · ${message}`}
      action={{ label: t('banner.show'), onPress: () => navigation.navigate('Uploads') }}
    />
  );
}

export function OfflineBanner(): ReactElement | null {
  const t = useSyncTranslation();
  return useIsOnline() ? null : <Banner icon="cloud-off" message={t('banner.offline')} />;
}

import { useSnackbar } from '@/components';
import type { Share } from '@/infrastructure/api/generated/schema';
import { useServices } from '@/infrastructure/device/services';

import { useSharingTranslation } from './useSharingTranslation';

export function useCopyLink(): (share: Share) => void {
  const t = useSharingTranslation();
  const { copyText } = useServices();
  const { showMessage, showError } = useSnackbar();
  return ({ url }) => {
    if (url) copyText(url).then(() => showMessage(t('link.copied')), showError);
  };
}

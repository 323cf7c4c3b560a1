import { useErrorMessage } from '@/infrastructure/localization';

import { Banner } from '../feedback/Banner';
import { useAnnouncement } from '../feedback/useAnnouncement';

/** Shows why a submission failed. Renders nothing while `error` is null. */
export function FormError({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return <Banner isInline tone="error" icon="error-outline" message={message} />;
}

import { useErrorMessage } from '@/infrastructure/localization';

import { Banner } from '../feedback/Banner';

/** Shows why a submission failed. Renders nothing while `error` is null. */
export function FormError({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Banner isInline tone="error" icon="error-outline" message={getErrorMessage(error)} />;
}

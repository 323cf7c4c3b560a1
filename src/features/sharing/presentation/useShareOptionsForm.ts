import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Share } from '@/infrastructure/api/generated/schema';

import {
  createShareOptionsSchema,
  MIN_PASSWORD_LENGTH,
  type ShareOptions,
} from '../domain/shareOptions';
import { useSharingTranslation } from './useSharingTranslation';

export function useShareOptionsForm(defaultValues: ShareOptions, editedShare?: Share) {
  const t = useSharingTranslation();
  const passwordMessage = t('options.passwordTooShort', { count: MIN_PASSWORD_LENGTH });
  return useForm({
    resolver: zodResolver(createShareOptionsSchema(passwordMessage, editedShare)),
    defaultValues,
  });
}

import { useCommonTranslation } from '@/infrastructure/localization';

import { Button, type ButtonProps } from '../controls/Button';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { FormError } from './FormError';

interface FormSheetProps extends SheetProps {
  /** The state of the mutation that saves the form. */
  submission: { isPending: boolean; error: unknown };
  /** Overrides of the default "Save" button. */
  submitButton?: Partial<ButtonProps>;
  onSubmit: () => void;
}

/** A sheet with fields, the reason for a failed submission, and the submit button. */
export function FormSheet({
  submission,
  submitButton,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps) {
  const t = useCommonTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <FormError error={submission.error} />
      <Button
        label={t('save')}
        isLoading={submission.isPending}
        onPress={onSubmit}
        {...submitButton}
      />
    </Sheet>
  );
}

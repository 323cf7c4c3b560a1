import addIcon from '@material-design-icons/svg/filled/add.svg';
import removeIcon from '@material-design-icons/svg/filled/remove.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { language } from '@/localization/language';

import { IconButton } from './IconButton';
import styles from './Stepper.module.css';

interface StepperProps {
  label: string;
  value: number;
  /** The values that the buttons step through, in ascending order. */
  steps: readonly number[];
  onChange: (value: number) => void;
}

export function Stepper({ label, value, steps, onChange }: StepperProps): ReactNode {
  const smallerValue = steps.findLast((step) => step < value);
  const largerValue = steps.find((step) => step > value);
  return (
    <div className={styles.stepper}>
      <IconButton
        icon={removeIcon}
        label={commonTexts.decrease(label)}
        isDisabled={smallerValue === undefined}
        onClick={() => onChange(smallerValue ?? value)}
      />
      <output aria-label={label}>{value.toLocaleString(language)}</output>
      <IconButton
        icon={addIcon}
        label={commonTexts.increase(label)}
        isDisabled={largerValue === undefined}
        onClick={() => onChange(largerValue ?? value)}
      />
    </div>
  );
}

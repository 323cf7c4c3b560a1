import { Icon } from './Icon';

/** The state of a row in a multiple selection. */
export function CheckIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="radio-button-unchecked" color="secondaryText" />
  );
}

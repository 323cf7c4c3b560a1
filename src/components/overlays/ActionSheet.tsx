import { GroupedCard } from '../content/Card';
import type { IconName } from '../content/Icon';
import { Row } from '../content/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isHidden?: boolean;
  isDestructive?: boolean;
  /** Disables the action and is shown below its label. */
  disabledReason?: string;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <GroupedCard>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.disabledReason}
              icon={action.icon}
              isDestructive={action.isDestructive}
              isDisabled={action.disabledReason !== undefined}
              onPress={() => runAction(action)}
            />
          ))}
      </GroupedCard>
    </Sheet>
  );
}

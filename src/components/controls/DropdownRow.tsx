import { Row, type RowProps } from '../content/Row';
import { Text } from '../content/Text';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';

/** Shows a chosen value beside the title, or below it where the two would not fit. */
export function DropdownRow({ value, children, ...rowProps }: RowProps & { value?: string }) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row {...rowProps} value={isNarrowLayout ? undefined : value} indicator="dropdown">
      {isNarrowLayout && (
        <Text variant="label" color="primary">
          {value}
        </Text>
      )}
      {children}
    </Row>
  );
}

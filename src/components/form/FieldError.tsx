import { Text } from '../content/Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="error">
      {message}
    </Text>
  );
}

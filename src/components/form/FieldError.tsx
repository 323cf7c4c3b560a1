import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="error">
      {message}
    </Text>
  );
}

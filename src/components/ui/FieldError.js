import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text variant="metaStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}

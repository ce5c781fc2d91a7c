import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../ui';

/** children are the Pills under the name. */
export function PersonCard({ name, email, children }) {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} size={64} />
        <Stack gap="xs" style={styles.labels}>
          <Text variant="title">{name}</Text>
          <Text variant="meta" color="secondary">
            {email}
          </Text>
          <Row gap="sm" wrap>
            {children}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

export function EmptyState({ illustration = 'clipboard', title, message, action }) {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <Illustration name={illustration} />
      <Stack gap="xs" style={styles.labels}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button size="small" style={styles.action} {...action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  labels: { width: '100%', maxWidth: 320 },
  action: { paddingHorizontal: spacing.xl },
});

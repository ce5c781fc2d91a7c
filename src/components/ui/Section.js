import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, action, isCompact = false, children }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row justify="space-between">
        <Text
          role="heading"
          variant={isCompact ? 'overline' : 'title'}
          color={isCompact ? 'secondary' : 'text'}
        >
          {title}
        </Text>
        {action ? <Button variant="text" style={styles.action} {...action} /> : null}
      </Row>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  // The touch target overlaps the gaps, so a title row has one height with or without an action.
  action: { marginVertical: -spacing.md },
});

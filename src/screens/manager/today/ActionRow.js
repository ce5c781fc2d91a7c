import { StyleSheet } from 'react-native';
import { Button, ListRow, Row, Touchable, useIsNarrow } from '../../../components/ui';
import { useCall } from '../../../hooks/useCall';
import { spacing } from '../../../theme/tokens';

/** A problem that opens on press. Its button calls `driver` if there is a number, or opens it too. */
export function ActionRow({ icon, tone = 'warning', title, subtitle, driver, isPrimary, onOpen }) {
  const call = useCall();
  const isNarrow = useIsNarrow();
  const openLabel = isPrimary ? 'Review' : 'View';
  const action = driver?.phone
    ? { label: 'Call', 'aria-label': `Call ${driver.name}`, onPress: () => call(driver.phone) }
    : { label: openLabel, 'aria-label': `${openLabel}: ${title}`, onPress: onOpen };

  return (
    <Row gap="sm" style={styles.row}>
      <Touchable onPress={onOpen} style={styles.subject}>
        <ListRow
          isPadded={false}
          icon={isNarrow ? null : icon}
          tone={tone}
          title={title}
          subtitle={subtitle}
        />
      </Touchable>
      <Button size="small" variant={isPrimary ? 'primary' : 'secondary'} {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  subject: { flex: 1, justifyContent: 'center', minHeight: 72, paddingVertical: spacing.md },
});

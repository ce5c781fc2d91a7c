import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Icon,
  ListRow,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { canApprove } from '../../../domain/pay';
import { formatMoney } from '../../../utils/format';
import { PayComparison } from './PayComparison';
import {
  describeAttention,
  describeEarnings,
  formatEarnings,
  formatMoneyChange,
  PAY_STATUS_BADGES,
} from './payLabels';

function describeAmount({ earnings, revised, difference }) {
  if (difference) return `Was ${formatMoney(earnings.amount)}, ${formatMoneyChange(difference)}`;
  return earnings && !revised ? describeEarnings(earnings) : 'The pay cannot be worked out yet';
}

/** A flagged or changed line, with what a manager needs to decide on it. */
export function PayLineCard({ line, onOpen, onApprove }) {
  const navigation = useNavigation();
  const figures = line.revised ?? line;

  function openDiary() {
    const dayKey = line.varianceDates[0] ?? line.periodStart;
    navigation.navigate('DriverDiary', { driverId: line.driver.id, dayKey });
  }

  return (
    <Card>
      <Stack>
        <Touchable onPress={onOpen}>
          <Stack gap="sm">
            <ListRow
              isPadded={false}
              leading={<Avatar name={line.driver.name} />}
              title={line.driver.name}
              subtitle={describeAttention(line)}
              trailing={<Pill {...PAY_STATUS_BADGES[line.status]} />}
            />
            {line.flagNote ? (
              <Text variant="meta" color="warning" numberOfLines={3}>
                “{line.flagNote}”
              </Text>
            ) : null}
            <PayComparison figures={figures} />
            <Divider />
            <Row gap="xs">
              <Text variant="meta" color="secondary" style={styles.fill}>
                {describeAmount(line)}
              </Text>
              <Text variant="heading">{formatEarnings(figures.earnings)}</Text>
              <Icon name="chevron-right" color="secondary" />
            </Row>
          </Stack>
        </Touchable>
        <Row gap="sm" wrap>
          <Button
            label="Open diary"
            variant="secondary"
            size="small"
            style={styles.action}
            onPress={openDiary}
          />
          {canApprove(line) ? (
            <Button
              label={line.revised ? 'Re-approve' : 'Approve'}
              icon="check"
              size="small"
              style={styles.action}
              onPress={onApprove}
            />
          ) : (
            <Button label="See why" size="small" style={styles.action} onPress={onOpen} />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, action: { flexGrow: 1 } });

import { StyleSheet } from 'react-native';
import { Avatar, ListRow, Pill, Stack, Text, useIsNarrow } from '../../../components/ui';
import { formatMoney, joinDetails } from '../../../utils/format';
import { BLOCKER_LABELS, formatDistance, formatHours, PAY_STATUS_BADGES } from './payLabels';

export function PayLineRow({ line, onPress }) {
  const isNarrow = useIsNarrow();
  const detail = BLOCKER_LABELS[line.blockers[0]] ?? formatDistance(line.actualKm);
  return (
    <ListRow
      leading={<Avatar name={line.driver.name} />}
      title={line.driver.name}
      subtitle={joinDetails(formatHours(line.diaryHours), detail)}
      trailing={
        <Stack gap="xs" align={isNarrow ? 'center' : 'flex-end'} style={isNarrow && styles.inline}>
          {line.earnings ? (
            <Text variant="bodyStrong">{formatMoney(line.earnings.amount)}</Text>
          ) : null}
          <Pill {...PAY_STATUS_BADGES[line.status]} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ inline: { flexDirection: 'row', columnGap: 8 } });

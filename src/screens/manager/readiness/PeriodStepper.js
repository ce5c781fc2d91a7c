import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '../../../components/ui';
import { formatDayRange } from '../../../utils/format';

export function PeriodStepper({ periods, period, onChange }) {
  const index = periods.indexOf(period);
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-left"
        label="Previous period"
        isDisabled={index === 0}
        onPress={() => onChange(periods[index - 1])}
      />
      <View accessible aria-live="polite" style={styles.labels}>
        <Text variant="bodyStrong" align="center">
          {formatDayRange(period)}
        </Text>
        <Text variant="meta" color="secondary" align="center">
          {period.isCurrent ? 'This period so far' : 'Completed period'}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next period"
        isDisabled={period.isCurrent}
        onPress={() => onChange(periods[index + 1])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });

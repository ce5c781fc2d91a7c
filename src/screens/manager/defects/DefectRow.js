import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Pill, Plate, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks/useClock';
import { spacing } from '../../../theme/tokens';
import { formatAge, formatDate, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, getDefectBadge } from '../../../utils/labels';
import { toEpochMs } from '../../../utils/time';

function describeProgress({ deferredUntil, severity, status }) {
  if (status === 'open') return severity === 'major' ? 'Out of service' : 'Needs repair';
  if (status === 'deferred') return `Repair by ${formatDate(deferredUntil)}`;
  return status === 'confirmed' ? DEFECT_SEVERITY_BADGES[severity].label : 'Driver to confirm';
}

export function DefectRow({ defect }) {
  const navigation = useNavigation();
  const ageMs = useNow() - toEpochMs(defect.reportedAt);
  return (
    <Touchable
      onPress={() => navigation.navigate('Defect', { defectId: defect.id })}
      style={styles.row}
    >
      <Stack gap="xs">
        <Row gap="sm">
          <Plate rego={defect.vehicle.rego} />
          <Text variant="bodyStrong" style={styles.title}>
            {defect.itemLabel}
          </Text>
          <Pill {...getDefectBadge(defect)} />
        </Row>
        <Text numberOfLines={2}>{defect.note}</Text>
        <Text variant="meta" color="secondary">
          {joinDetails(describeProgress(defect), `reported ${formatAge(ageMs)}`)}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
});

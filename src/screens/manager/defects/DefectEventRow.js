import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PhotoStrip } from '../../../components/photos';
import { SignatureImage } from '../../../components/signature';
import { Button, IconTile, Pill, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { spacing } from '../../../theme/tokens';
import { formatDate, formatDateTime, formatMoney, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES } from '../../../utils/labels';
import { DEFECT_EVENT_BADGES } from './defectLabels';

/** One step of a defect's history, with everything that was recorded at it. */
export function DefectEventRow({ event }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { cost, deferredUntil, inspectionId, signature } = event;
  const badge = DEFECT_EVENT_BADGES[event.kind];
  const severityBadge = DEFECT_SEVERITY_BADGES[event.severity];
  const terms = joinDetails(
    event.repairer,
    cost !== null && formatMoney(cost),
    deferredUntil && `Repair by ${formatDate(deferredUntil)}`,
  );

  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile icon={badge.icon} tone={severityBadge?.tone ?? badge.tone} />
      <Stack gap="xs" style={styles.details}>
        <Row gap="sm" justify="space-between">
          <Text variant="bodyStrong">{badge.label}</Text>
          {severityBadge ? <Pill {...severityBadge} /> : null}
        </Row>
        <Text variant="meta" color="secondary">
          {joinDetails(event.actorName, formatDateTime(event.occurredAt, timeZone))}
        </Text>
        {event.note ? <Text>{event.note}</Text> : null}
        {terms ? <Text variant="metaStrong">{terms}</Text> : null}
        {event.isStale ? (
          <Text variant="meta" color="warning">
            Arrived after the defect had moved on, so it changed nothing.
          </Text>
        ) : null}
        <PhotoStrip photos={event.photos} title={badge.label} size={56} />
        <Row justify="space-between" wrap>
          {signature ? <SignatureImage signature={signature} height={32} /> : null}
          {inspectionId ? (
            <Button
              label="Inspection"
              variant="text"
              onPress={() => navigation.push('Inspection', { inspectionId })}
            />
          ) : null}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { flex: 1 },
});

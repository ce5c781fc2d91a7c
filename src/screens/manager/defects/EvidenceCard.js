import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PhotoStrip } from '../../../components/photos';
import { Button, Card, Row, Stack, Text } from '../../../components/ui';
import { getSignOffEvents, listReports } from '../../../domain/defectHistory';
import { spacing } from '../../../theme/tokens';
import { formatExcerpt, joinDetails } from '../../../utils/format';

function describeSource({ inspectionId, kind }) {
  if (kind === 'disputed') return 'Repair disputed at an inspection';
  return inspectionId ? 'Found at an inspection' : 'Reported outside an inspection';
}

/** The latest description of a defect, with the photos of all its reports. */
export function EvidenceCard({ defect }) {
  const navigation = useNavigation();
  const { report } = getSignOffEvents(defect);
  const photos = listReports(defect).flatMap((event) => event.photos);
  const photoStrip = <PhotoStrip photos={photos} title={defect.itemLabel} />;

  return (
    <Card>
      <Stack>
        <Row align="flex-start">
          {photos.length === 1 ? photoStrip : null}
          <Stack gap="xs" style={styles.details}>
            <Text variant="bodyStrong">{formatExcerpt(defect.note)}</Text>
            <Text variant="meta" color="secondary">
              {joinDetails(
                describeSource(report),
                defect.reportCount > 1 && `${defect.reportCount} reports`,
              )}
            </Text>
            {report.inspectionId ? (
              <Button
                label="Open inspection"
                variant="text"
                style={styles.link}
                onPress={() => navigation.push('Inspection', { inspectionId: report.inspectionId })}
              />
            ) : null}
          </Stack>
        </Row>
        {photos.length > 1 ? photoStrip : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});

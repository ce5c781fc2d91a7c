import { useNavigation } from '@react-navigation/native';
import { PhotoStrip } from '../../../components/photos';
import { Button, Card, DetailRow, Pill, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatTime } from '../../../utils/format';
import { describeLoad, formatWeight } from '../../../utils/stopLabels';
import { useRecordPhotos } from './useRecordPhotos';

/** The driver's latest load sheet, or else the planned load. */
export function LoadCard({ stop }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { loadSheet } = stop;
  const photos = useRecordPhotos(loadSheet?.photos);
  const load = loadSheet ?? stop;
  const plannedLoad = describeLoad(stop);

  return (
    <Card>
      <Stack>
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="heading" role="heading">
            Load sheet
          </Text>
          {loadSheet ? (
            <Pill
              label={`Saved ${formatTime(loadSheet.capturedAt, timeZone)}`}
              tone="success"
              icon="check"
            />
          ) : (
            <Pill label="As planned" />
          )}
        </Row>
        <DetailRow label="Consignment" value={load.consignmentNo} />
        <DetailRow label="Items" value={load.items} />
        <DetailRow label="Weight" value={formatWeight(load.weightKg)} />
        {plannedLoad && plannedLoad !== describeLoad(load) ? (
          <Text variant="meta" color="secondary">{`Planned: ${plannedLoad}`}</Text>
        ) : null}
        <PhotoStrip photos={photos} title="Load" />
        {stop.status === 'delivered' ? null : (
          <Button
            label={loadSheet ? 'Update load sheet' : 'Fill in load sheet'}
            icon="package-variant-closed"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('LoadSheetForm', { stopId: stop.id })}
          />
        )}
      </Stack>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  Card,
  Icon,
  ListRow,
  Pill,
  ProgressBar,
  Section,
  Stack,
  useIsNarrow,
} from '../../../components/ui';
import { formatCount, joinDetails } from '../../../utils/format';

export function DeliveriesSection({ deliveries }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (!deliveries?.stopCount) return null;
  const { deliveredCount, failedCount, runSheetCount, stopCount } = deliveries;

  return (
    <Section title="Deliveries">
      <Card onPress={() => navigation.navigate('RunSheets')}>
        <Stack>
          <ListRow
            isPadded={false}
            icon={isNarrow ? null : 'package-variant-closed'}
            title={`${deliveredCount} of ${stopCount} delivered`}
            subtitle={joinDetails(
              formatCount(runSheetCount, 'run-sheet'),
              `${stopCount - deliveredCount - failedCount} to go`,
            )}
            trailing={
              failedCount > 0 ? (
                <Pill tone="danger" label={`${failedCount} failed`} />
              ) : (
                <Icon name="chevron-right" color="secondary" />
              )
            }
          />
          <ProgressBar aria-label="Stops delivered" value={deliveredCount / stopCount} />
        </Stack>
      </Card>
    </Section>
  );
}

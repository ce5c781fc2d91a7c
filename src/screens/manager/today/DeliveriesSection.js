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
import { sumProgress } from '../../../domain/dispatch';
import { formatCount, joinDetails } from '../../../utils/format';

export function DeliveriesSection({ runSheets }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (runSheets.length === 0) return null;
  const { completedCount, deliveredCount, failedCount, stopCount } = sumProgress(runSheets);

  return (
    <Section title="Deliveries">
      <Card onPress={() => navigation.navigate('RunSheets')}>
        <Stack>
          <ListRow
            isPadded={false}
            icon={isNarrow ? null : 'package-variant-closed'}
            title={`${deliveredCount} of ${stopCount} delivered`}
            subtitle={joinDetails(
              formatCount(runSheets.length, 'run-sheet'),
              `${stopCount - completedCount} to go`,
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

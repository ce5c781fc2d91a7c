import {
  Card,
  Header,
  Icon,
  QueryState,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { useUser } from '../../../context/AccountContext';
import { useChecklists } from '../../../hooks/useChecklists';
import { formatCount, formatDate, joinDetails } from '../../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { getDayKey } from '../../../utils/time';

const SKELETON = (
  <>
    <Skeleton height={176} />
    <Skeleton height={176} />
    <Skeleton height={176} />
  </>
);

function ChecklistCard({ checklist, onPress }) {
  const { timeZone } = useUser();
  const { vehicleType, items, version, createdAt } = checklist;

  return (
    <Card onPress={onPress}>
      <Stack gap="sm">
        <VehicleDrawing types={[vehicleType]} maxHeight={84} />
        <Row justify="space-between">
          <Text variant="heading">{VEHICLE_TYPE_LABELS[vehicleType]}</Text>
          <Icon name="chevron-right" color="secondary" />
        </Row>
        <Text variant="meta" color="secondary">
          {joinDetails(
            formatCount(items.length, 'item'),
            `Version ${version}`,
            formatDate(getDayKey(createdAt, timeZone)),
          )}
        </Text>
      </Stack>
    </Card>
  );
}

export function ChecklistsScreen({ navigation }) {
  const query = useChecklists();

  return (
    <Screen
      header={
        <Header
          title="Checklists"
          subtitle="One for each vehicle type"
          onBack={navigation.goBack}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {({ items }) =>
          items.map((checklist) => (
            <ChecklistCard
              key={checklist.vehicleType}
              checklist={checklist}
              onPress={() =>
                navigation.navigate('ChecklistEditor', { vehicleType: checklist.vehicleType })
              }
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}

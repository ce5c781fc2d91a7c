import { useNavigation } from '@react-navigation/native';
import { InspectionRow } from '../../../components/InspectionRow';
import { OfflineSessionBanner } from '../../../components/OfflineSessionBanner';
import {
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  ListCard,
  Pill,
  ProgressBar,
  QueryState,
  Screen,
  Section,
  Stack,
  StatRow,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useToday, useTodayDeliveries } from '../../../hooks/useToday';
import { formatWeekday, joinDetails } from '../../../utils/format';
import { SetupGuide } from '../../admin/setup/SetupGuide';
import { ActionList } from './ActionList';
import { DeliveriesSection } from './DeliveriesSection';

function FleetSummary({ today }) {
  const navigation = useNavigation();
  const { preTripsExpected, preTripsSigned } = today;
  const stats = [
    {
      value: preTripsSigned,
      suffix: `/${preTripsExpected}`,
      label: 'pre-trips',
      onPress: () => navigation.navigate('Inspections'),
    },
    {
      value: today.onRoadCount,
      label: 'on the road',
      onPress: () => navigation.navigate('LiveMap'),
    },
    {
      value: today.outOfServiceCount,
      label: 'out of service',
      onPress: () => navigation.navigate('Defects'),
    },
  ];

  return (
    <Card tone="primary">
      <Stack gap="sm">
        <Text variant="meta" color="onPrimarySecondary">
          {joinDetails('Today', formatWeekday(today.date))}
        </Text>
        <StatRow stats={stats} />
        <ProgressBar
          aria-label="Pre-trips signed"
          tone="onPrimary"
          value={preTripsSigned / preTripsExpected}
        />
      </Stack>
    </Card>
  );
}

function LatestInspections({ inspections }) {
  if (inspections.length === 0) {
    return (
      <Card>
        <EmptyState
          title="No inspections yet"
          message="Each one appears here as soon as a driver signs it."
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {inspections.map((inspection) => (
        <InspectionRow key={inspection.id} inspection={inspection} />
      ))}
    </ListCard>
  );
}

export function TodayScreen({ navigation }) {
  const { operatorName } = useUser();
  const query = useToday();
  const deliveriesQuery = useTodayDeliveries();
  const deliveries = deliveriesQuery.data;

  return (
    <Screen
      header={<Header isBrand trailing={<Pill label={operatorName} tone="primary" />} />}
      onRefresh={() => Promise.all([query.refetch(), deliveriesQuery.refetch()])}
    >
      <OfflineSessionBanner />
      <SetupGuide />
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(today) => (
          <>
            <FleetSummary today={today} />
            <Section
              title="To act on"
              action={{ label: 'All alerts', onPress: () => navigation.navigate('Alerts') }}
            >
              <ActionList today={today} deliveries={deliveries} />
            </Section>
            <DeliveriesSection deliveries={deliveries} />
            <Section
              title="Latest inspections"
              action={{ label: 'See all', onPress: () => navigation.navigate('Inspections') }}
            >
              <LatestInspections inspections={today.latestInspections} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

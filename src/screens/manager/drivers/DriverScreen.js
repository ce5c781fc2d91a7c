import { StyleSheet } from 'react-native';
import { LicenceRow } from '../../../components/account/LicenceRow';
import { InspectionRow } from '../../../components/InspectionRow';
import {
  Avatar,
  Button,
  Card,
  DetailSkeleton,
  Header,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useCall } from '../../../hooks/useCall';
import { useNow } from '../../../hooks/useClock';
import { useDriver, useDriverShifts } from '../../../hooks/useDrivers';
import { useInspectionList } from '../../../hooks/useInspections';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { describeLastSync } from '../fatigue/describeDriverFatigue';
import { DriverFatigueSummary } from '../fatigue/DriverFatigueSummary';
import { getShiftBadge } from './driverLabels';
import { ClosedShiftRow, CurrentShiftRow, NextShiftRow } from './ShiftRows';

const RECENT_INSPECTION_COUNT = 4;
const DEACTIVATED_BADGE = { label: 'Deactivated', tone: 'danger' };

function ProfileCard({ driver, shifts }) {
  const now = useNow();
  const shiftBadge = shifts && getShiftBadge(Boolean(shifts.current));
  const badge = driver.active ? shiftBadge : DEACTIVATED_BADGE;
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={driver.name} size={64} />
        <Stack gap="xs" style={styles.profileText}>
          <Text variant="heading">{driver.name}</Text>
          <Text variant="meta" color="secondary">
            {driver.phone ?? 'No phone number'}
            {`\n${describeLastSync(driver, now)}`}
          </Text>
          {badge ? <Pill {...badge} /> : null}
        </Stack>
      </Row>
    </Card>
  );
}

export function DriverScreen({ navigation, route }) {
  const { driverId } = route.params;
  const isAdmin = useUser().role === 'admin';
  const call = useCall();
  const driverQuery = useDriver(driverId);
  const shiftsQuery = useDriverShifts(driverId);
  const inspections = useInspectionList({ driverId, limit: RECENT_INSPECTION_COUNT });
  const refetchQueries = () =>
    Promise.all([driverQuery.refetch(), shiftsQuery.refetch(), inspections.query.refetch()]);
  useRefetchOnReturn(driverQuery.refetch);
  const phone = driverQuery.data?.phone;
  const shifts = shiftsQuery.data;

  return (
    <Screen
      header={
        <Header
          title="Driver"
          subtitle={driverQuery.data?.name}
          onBack={navigation.goBack}
          trailing={
            isAdmin &&
            driverQuery.data?.active && (
              <IconButton
                icon="pencil-outline"
                label="Edit driver"
                onPress={() => navigation.navigate('UserForm', { userId: driverId })}
              />
            )
          }
        />
      }
      footer={
        phone ? <Button icon="phone-outline" label="Call" onPress={() => call(phone)} /> : null
      }
      onRefresh={refetchQueries}
    >
      <QueryState query={{ ...driverQuery, refetch: refetchQueries }} skeleton={<DetailSkeleton />}>
        {(driver) => (
          <>
            <ProfileCard driver={driver} shifts={shifts} />
            <ListCard>
              <LicenceRow user={driver} />
              {shifts?.current ? <CurrentShiftRow shift={shifts.current} /> : null}
              {shifts ? <NextShiftRow shift={shifts.next} /> : null}
              {isAdmin ? (
                <ListRow
                  icon="account-key-outline"
                  title="Login and access"
                  onPress={() => navigation.navigate('User', { userId: driverId })}
                />
              ) : null}
            </ListCard>
            <DriverFatigueSummary driverId={driverId} />
            <Section
              title="Inspections"
              isCompact
              action={{
                label: 'See all',
                onPress: () => navigation.push('Inspections', { driverId }),
              }}
            >
              <QueryState query={inspections.query} skeleton={<ListSkeleton rowCount={2} />}>
                {() =>
                  inspections.items.length > 0 ? (
                    <ListCard>
                      {inspections.items.map((inspection) => (
                        <InspectionRow key={inspection.id} inspection={inspection} />
                      ))}
                    </ListCard>
                  ) : (
                    <Text color="secondary">No inspections signed yet.</Text>
                  )
                }
              </QueryState>
            </Section>
            <Section title="Recent shifts" isCompact>
              <QueryState query={shiftsQuery} skeleton={<ListSkeleton rowCount={2} />}>
                {({ recent }) =>
                  recent.length > 0 ? (
                    <ListCard>
                      {recent.map((shift) => (
                        <ClosedShiftRow key={shift.id} shift={shift} />
                      ))}
                    </ListCard>
                  ) : (
                    <Text color="secondary">No shifts finished yet.</Text>
                  )
                }
              </QueryState>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ profileText: { flex: 1 } });

import { AccountCard } from '../../../components/AccountCard';
import { OutboxRow } from '../../../components/OutboxRow';
import { SignOutRow } from '../../../components/SignOutRow';
import { Header, ListCard, ListRow, Screen, Section } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';

export function ManagerMoreScreen({ navigation }) {
  const { role } = useUser();
  const createOpenHandler = (routeName) => () => navigation.navigate(routeName);

  return (
    <Screen header={<Header title="More" />}>
      <AccountCard />
      <Section title="Fleet" isCompact>
        <ListCard>
          <ListRow
            icon="clipboard-check-outline"
            title="Inspections"
            onPress={createOpenHandler('Inspections')}
          />
          <ListRow icon="car-wrench" title="Defects" onPress={createOpenHandler('Defects')} />
          <ListRow icon="truck-outline" title="Vehicles" onPress={createOpenHandler('Vehicles')} />
          <ListRow
            icon="account-multiple-outline"
            title="Drivers"
            onPress={createOpenHandler('Drivers')}
          />
          <ListRow icon="timer-outline" title="Fatigue" onPress={createOpenHandler('Fatigue')} />
          <ListRow
            icon="map-marker-path"
            title="Run-sheets"
            onPress={createOpenHandler('RunSheets')}
          />
          <ListRow icon="alert-outline" title="Reports" onPress={createOpenHandler('Reports')} />
        </ListCard>
      </Section>
      <Section title="Office" isCompact>
        <ListCard>
          <ListRow
            icon="cash-multiple"
            title="Pay reconciliation"
            onPress={createOpenHandler('Pay')}
          />
          <ListRow
            icon="shield-check-outline"
            title="Audit readiness"
            onPress={createOpenHandler('AuditReadiness')}
          />
          {role === 'admin' ? (
            <ListRow icon="cog-outline" title="Admin" onPress={createOpenHandler('Admin')} />
          ) : null}
        </ListCard>
      </Section>
      <ListCard>
        <OutboxRow />
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}

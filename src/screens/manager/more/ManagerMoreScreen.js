import { AccountCard } from '../../../components/AccountCard';
import { OutboxRow } from '../../../components/OutboxRow';
import { SignOutRow } from '../../../components/SignOutRow';
import { Header, ListCard, ListRow, Screen, Section } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';

export function ManagerMoreScreen({ navigation }) {
  const { role } = useUser();
  const open = (routeName) => () => navigation.navigate(routeName);

  return (
    <Screen header={<Header title="More" />}>
      <AccountCard />
      <Section title="Fleet" isCompact>
        <ListCard>
          <ListRow
            icon="clipboard-check-outline"
            title="Inspections"
            onPress={open('Inspections')}
          />
          <ListRow icon="car-wrench" title="Defects" onPress={open('Defects')} />
          <ListRow icon="truck-outline" title="Vehicles" onPress={open('Vehicles')} />
          <ListRow icon="account-multiple-outline" title="Drivers" onPress={open('Drivers')} />
          <ListRow icon="timer-outline" title="Fatigue" onPress={open('Fatigue')} />
          <ListRow icon="map-marker-path" title="Run-sheets" onPress={open('RunSheets')} />
          <ListRow icon="alert-outline" title="Reports" onPress={open('Reports')} />
        </ListCard>
      </Section>
      <Section title="Office" isCompact>
        <ListCard>
          <ListRow icon="cash-multiple" title="Pay reconciliation" onPress={open('Pay')} />
          <ListRow
            icon="shield-check-outline"
            title="Audit readiness"
            onPress={open('AuditReadiness')}
          />
          {role === 'admin' ? (
            <ListRow icon="cog-outline" title="Admin" onPress={open('Admin')} />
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

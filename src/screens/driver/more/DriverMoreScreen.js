import { AccountCard } from '../../../components/AccountCard';
import { OutboxRow } from '../../../components/OutboxRow';
import { SignOutRow } from '../../../components/SignOutRow';
import { SyncStatusPill } from '../../../components/SyncStatusPill';
import { Header, ListCard, ListRow, Screen } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useCall } from '../../../hooks/useCall';

export function DriverMoreScreen({ navigation }) {
  const { officePhone } = useUser();
  const call = useCall();
  return (
    <Screen header={<Header title="More" trailing={<SyncStatusPill />} />}>
      <AccountCard />
      <ListCard>
        <ListRow
          icon="calendar-blank-outline"
          title="My roster"
          subtitle="The next two weeks"
          onPress={() => navigation.navigate('Roster')}
        />
        <ListRow
          icon="shield-check-outline"
          title="Roadside view"
          subtitle="Your last 28 days, for an officer"
          onPress={() => navigation.navigate('Roadside')}
        />
        <ListRow
          icon="alert-outline"
          title="My reports"
          subtitle="Incidents, infringements and damage"
          onPress={() => navigation.navigate('Reports')}
        />
        <OutboxRow />
        {officePhone ? (
          <ListRow
            icon="phone-outline"
            title="Call the office"
            subtitle={officePhone}
            onPress={() => call(officePhone)}
          />
        ) : null}
      </ListCard>
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}

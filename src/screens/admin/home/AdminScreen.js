import {
  ActionTile,
  Header,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';

export function AdminScreen({ navigation }) {
  const { operatorName } = useUser();
  const createOpenHandler = (routeName, params) => () => navigation.navigate(routeName, params);

  return (
    <Screen header={<Header title="Admin" subtitle={operatorName} onBack={navigation.goBack} />}>
      <Row align="stretch">
        <ActionTile
          icon="account-plus-outline"
          label="Add driver"
          onPress={createOpenHandler('UserForm', { role: 'driver' })}
        />
        <ActionTile
          icon="truck-outline"
          label="Add vehicle"
          onPress={createOpenHandler('VehicleForm')}
        />
      </Row>
      <Section title="People and fleet" isCompact>
        <ListCard>
          <ListRow
            icon="account-multiple-outline"
            title="Users"
            subtitle="Logins, roles and licences"
            onPress={createOpenHandler('Users')}
          />
          <ListRow
            icon="truck-outline"
            title="Vehicles"
            subtitle="Register, edit and archive"
            onPress={createOpenHandler('Vehicles')}
          />
          <ListRow
            icon="format-list-checks"
            title="Checklists"
            subtitle="What drivers check each day"
            onPress={createOpenHandler('Checklists')}
          />
        </ListCard>
      </Section>
      <Section title="From a spreadsheet" isCompact>
        <ListCard>
          <ListRow
            icon="file-upload-outline"
            title="Import vehicles"
            subtitle="Add a whole fleet from a CSV file"
            onPress={createOpenHandler('Import', { kind: 'vehicles' })}
          />
          <ListRow
            icon="file-account-outline"
            title="Import users"
            subtitle="Invite a whole team from a CSV file"
            onPress={createOpenHandler('Import', { kind: 'users' })}
          />
        </ListCard>
      </Section>
      <Section title="Business" isCompact>
        <ListCard>
          <ListRow
            icon="office-building-cog-outline"
            title="Operator settings"
            subtitle="Name, time zone, office phone and depot"
            onPress={createOpenHandler('OperatorSettings')}
          />
          <ListRow
            icon="cash-multiple"
            title="Pay rates"
            subtitle="Hourly, overtime and per kilometre"
            onPress={createOpenHandler('PayRates')}
          />
          <ListRow
            icon="connection"
            title="Integrations"
            subtitle="Operations, maintenance, telematics and cameras"
            onPress={createOpenHandler('Integrations')}
          />
          <ListRow
            icon="history"
            title="Audit log"
            subtitle="Who changed what, and when"
            onPress={createOpenHandler('AuditLog')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

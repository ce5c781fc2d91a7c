import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatDate, formatZoneAbbreviation } from '../../../utils/format';
import { formatTimeZoneCity } from '../../../utils/formatTimeZoneCity';

function Fact({ label, value }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="meta" color="onPrimarySecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="onPrimary">
        {value}
      </Text>
    </View>
  );
}

export function RoadsideDriverCard({ driver, today }) {
  const { operatorName } = useUser();
  const zoneCity = formatTimeZoneCity(driver.timeZone);
  const zoneAbbreviation = formatZoneAbbreviation(today.nowMs, driver.timeZone);
  return (
    <Card tone="primary">
      <Stack>
        <View>
          <Text variant="figure" color="onPrimary">
            {driver.name}
          </Text>
          <Text color="onPrimarySecondary">{operatorName}</Text>
        </View>
        <Row wrap align="flex-start">
          <Fact label="Licence" value={driver.licenceNo ?? 'Not recorded'} />
          <Fact label="Hours" value="Standard, solo" />
          <Fact label="Base time zone" value={`${zoneCity}, ${zoneAbbreviation}`} />
          <Fact label="Today" value={formatDate(today.dayKey)} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: '40%' } });

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Icon, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useCall } from '../../../hooks/useCall';
import { formatTime } from '../../../utils/format';
import { formatStopWindow } from '../../../utils/stopLabels';

function SiteFact({ icon, text }) {
  if (!text) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={20} color="secondary" />
      <Text selectable>{text}</Text>
    </Row>
  );
}

export function SiteCard({ stop, canNavigate }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const call = useCall();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.action };

  return (
    <Card>
      <Stack>
        <Text variant="title">{stop.siteName}</Text>
        <Stack gap="sm">
          <SiteFact icon="map-marker-outline" text={stop.address} />
          <SiteFact icon="clock-outline" text={formatStopWindow(stop, timeZone) ?? 'Any time'} />
          <SiteFact icon="phone-outline" text={stop.contactPhone} />
          <SiteFact
            icon="map-marker-check-outline"
            text={stop.arrivedAt && `Arrived ${formatTime(stop.arrivedAt, timeZone)}`}
          />
        </Stack>
        {stop.instructions ? <Banner icon="note-text-outline" message={stop.instructions} /> : null}
        {canNavigate || stop.contactPhone ? (
          <Row gap="sm" wrap>
            {canNavigate ? (
              <Button
                {...buttonProps}
                label="Navigate"
                icon="navigation-variant-outline"
                onPress={() => navigation.navigate('Navigation', { stopId: stop.id })}
              />
            ) : null}
            {stop.contactPhone ? (
              <Button
                {...buttonProps}
                label="Call"
                icon="phone-outline"
                onPress={() => call(stop.contactPhone)}
              />
            ) : null}
          </Row>
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 110 } });

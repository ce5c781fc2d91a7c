import { StyleSheet } from 'react-native';
import { Card, IconButton, Pill, Row, Stack, Text } from '../../../components/ui';
import { useCall } from '../../../hooks/useCall';
import { useNow } from '../../../hooks/useClock';
import { getDutyStatusBadge } from '../../../utils/fatigueLabels';
import { describeDriverFatigue, describeLastSync } from '../fatigue/describeDriverFatigue';

/** The driver's present status, whichever day is shown below it. */
export function DriverStatusCard({ fatigue }) {
  const now = useNow();
  const call = useCall();
  const { driver, isOnShift, state } = fatigue;
  const { headline, tone } = describeDriverFatigue(fatigue, now);
  return (
    <Card>
      <Row>
        <Stack gap="xs" style={styles.labels}>
          <Text variant="heading" color={tone === 'neutral' ? 'text' : tone}>
            {headline}
          </Text>
          <Row gap="sm" wrap>
            <Pill {...getDutyStatusBadge({ activity: state?.activity, isOnShift })} />
            <Text variant="meta" color="secondary">
              {describeLastSync(fatigue, now)}
            </Text>
          </Row>
        </Stack>
        {driver.phone ? (
          <IconButton
            variant="secondary"
            icon="phone-outline"
            label={`Call ${driver.name}`}
            onPress={() => call(driver.phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });

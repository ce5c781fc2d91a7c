import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  ListCard,
  Pill,
  QueryState,
  Row,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { WorkTimeLeftBars } from '../../../components/WorkTimeLeftBars';
import { useNow } from '../../../hooks/useClock';
import { useBreaches, useDriverFatigue } from '../../../hooks/useFleetFatigue';
import { getDutyStatusBadge } from '../../../utils/fatigueLabels';
import { joinDetails } from '../../../utils/format';
import { BreachRow } from './BreachRow';
import { describeDriverFatigue, describeLastSync } from './describeDriverFatigue';

const RECENT_BREACH_COUNT = 3;

function StatusCard({ fatigue, onOpenDiary }) {
  const now = useNow();
  const { isOnShift, limits, state } = fatigue;
  const { headline, rule, tone } = describeDriverFatigue(fatigue, now);
  return (
    <Card>
      <Stack>
        <Row justify="space-between" align="flex-start">
          <Text variant="heading" color={tone === 'neutral' ? 'text' : tone}>
            {headline}
          </Text>
          <Pill {...getDutyStatusBadge({ activity: state?.activity, isOnShift })} />
        </Row>
        <Text variant="meta" color="secondary">
          {joinDetails(rule, describeLastSync(fatigue, now))}
        </Text>
        {state ? <WorkTimeLeftBars limits={limits} /> : null}
        <Button
          label="Open work diary"
          icon="book-open-outline"
          variant="secondary"
          size="small"
          onPress={onOpenDiary}
        />
      </Stack>
    </Card>
  );
}

export function DriverFatigueSummary({ driverId }) {
  const navigation = useNavigation();
  const query = useDriverFatigue(driverId);
  const { items: breaches } = useBreaches({
    driverId,
    includeRemoved: false,
    limit: RECENT_BREACH_COUNT,
  });
  const openDiary = (dayKey) => navigation.navigate('DriverDiary', { driverId, dayKey });

  return (
    <>
      <Section title="Fatigue" isCompact>
        <QueryState query={query} skeleton={<Skeleton height={200} />}>
          {(fatigue) => <StatusCard fatigue={fatigue} onOpenDiary={() => openDiary()} />}
        </QueryState>
      </Section>
      {breaches.length > 0 ? (
        <Section title="Latest possible breaches" isCompact>
          <ListCard>
            {breaches.map((breach) => (
              <BreachRow key={breach.id} breach={breach} onPress={() => openDiary(breach.day)} />
            ))}
          </ListCard>
        </Section>
      ) : null}
    </>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { canApprove } from '../../../domain/pay';
import { usePayLine } from '../../../hooks/usePay';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount, formatMoney } from '../../../utils/format';
import { DistanceSheet } from './DistanceSheet';
import { FlagSheet } from './FlagSheet';
import { MissingRateBanner } from './MissingRateBanner';
import { PayComparison } from './PayComparison';
import { PayDayCard } from './PayDayCard';
import { PayHistory } from './PayHistory';
import {
  describeEarnings,
  formatEarnings,
  formatMoneyChange,
  formatPeriod,
  PAY_STATUS_BADGES,
} from './payLabels';
import { useApprovePay } from './useApprovePay';

function describeRevision({ earnings, difference }) {
  const change = difference ? ` by ${formatMoneyChange(difference)}` : '';
  return `The pay has changed${change} since approval. It stays at ${formatEarnings(earnings)} until you re-approve.`;
}

function LineBanners({ line }) {
  const [blocker] = line.blockers;
  const isPartlyApproved =
    line.status !== 'approved' && !line.revised && Number(line.approvedAmount) > 0;
  return (
    <>
      {line.revised ? <Banner tone="danger" message={describeRevision(line)} /> : null}
      {blocker === 'pay_rate_missing' ? (
        <MissingRateBanner
          message="Some of this work has no pay rate."
          firstDayKey={line.periodStart}
        />
      ) : null}
      {blocker && blocker !== 'pay_rate_missing' ? (
        <Banner tone="warning" message={getErrorMessage({ code: blocker })} />
      ) : null}
      {isPartlyApproved ? (
        <Banner message={`${formatMoney(line.approvedAmount)} of this is already approved.`} />
      ) : null}
    </>
  );
}

function LineDetails({ line, navigation }) {
  const [distanceDayKey, setDistanceDayKey] = useState(null);
  const { driver, days } = line;
  const figures = line.revised ?? line;
  if (days.length === 0) {
    return <EmptyState illustration="calendar" title="No work in this period" />;
  }

  return (
    <>
      <LineBanners line={line} />
      <Card tone="primary">
        <Stack gap="xs">
          <Text variant="meta" color="onPrimarySecondary">
            {`${line.revised ? 'Revised pay' : 'Pay'} for ${formatCount(days.length, 'day')}`}
          </Text>
          <Text variant="display" color="onPrimary">
            {formatEarnings(figures.earnings)}
          </Text>
          {figures.earnings ? (
            <Text variant="meta" color="onPrimarySecondary">
              {describeEarnings(figures.earnings)}
            </Text>
          ) : null}
        </Stack>
      </Card>
      {days.length > 1 ? (
        <Card>
          <PayComparison figures={figures} />
        </Card>
      ) : null}
      <PayHistory line={line} />
      <Section title="Day by day" isCompact>
        {days.map((day) => (
          <PayDayCard
            key={day.figures.date}
            day={day}
            onOpenDiary={() =>
              navigation.navigate('DriverDiary', { driverId: driver.id, dayKey: day.figures.date })
            }
            onEnterDistance={() => setDistanceDayKey(day.figures.date)}
          />
        ))}
      </Section>
      {distanceDayKey ? (
        <DistanceSheet
          driver={driver}
          dayKey={distanceDayKey}
          onClose={() => setDistanceDayKey(null)}
        />
      ) : null}
    </>
  );
}

function LineActions({ line, onApprove }) {
  const [isFlagOpen, setIsFlagOpen] = useState(false);
  return (
    <Row gap="sm">
      <Button label="Flag" variant="secondary" onPress={() => setIsFlagOpen(true)} />
      <Button
        label={line.revised ? 'Re-approve' : 'Approve'}
        icon="check"
        isDisabled={!canApprove(line)}
        style={styles.mainAction}
        onPress={onApprove}
      />
      <FlagSheet line={line} isOpen={isFlagOpen} onClose={() => setIsFlagOpen(false)} />
    </Row>
  );
}

export function PayLineScreen({ navigation, route }) {
  const { driverId, from, to } = route.params;
  const query = usePayLine(driverId, { from, to });
  const approve = useApprovePay(query);
  useRefetchOnReturn(query.refetch);
  const line = query.data;
  const isPending = line?.days.length > 0 && line.status !== 'approved';

  return (
    <Screen
      header={
        <Header
          title={line?.driver.name ?? 'Pay'}
          subtitle={formatPeriod(from, to)}
          onBack={navigation.goBack}
          trailing={line ? <Pill {...PAY_STATUS_BADGES[line.status]} /> : null}
        />
      }
      footer={isPending ? <LineActions line={line} onApprove={() => approve([line])} /> : null}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(data) => <LineDetails line={data} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });

import { useState } from 'react';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  Skeleton,
  Stack,
  useIsNarrow,
} from '../../../components/ui';
import { canApprove, needsAttention } from '../../../domain/pay';
import { buildPayPeriod, getLastFullWeek } from '../../../domain/payPeriod';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useExportPayroll, usePayroll } from '../../../hooks/usePay';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { MissingRateBanner } from './MissingRateBanner';
import { PayLineCard } from './PayLineCard';
import { PayLineRow } from './PayLineRow';
import { PayTotalsCard } from './PayTotalsCard';
import { PeriodPicker } from './PeriodPicker';
import { useApprovePay } from './useApprovePay';

const getDriverId = (line) => line.driver.id;
const isPlainRow = (line) => !needsAttention(line);

function ExportButton({ period }) {
  const exportPayroll = useExportPayroll();
  const runWithErrorDialog = useRunWithErrorDialog();
  const shareCsv = () => runWithErrorDialog('Not exported', () => exportPayroll(period));
  const props = { label: 'Export', icon: 'tray-arrow-up', variant: 'secondary', onPress: shareCsv };
  return useIsNarrow() ? <IconButton {...props} /> : <Button size="small" {...props} />;
}

export function PayScreen({ navigation }) {
  const todayKey = useTodayKey();
  const [period, setPeriod] = useState(() => getLastFullWeek(todayKey));
  const query = usePayroll(period);
  const approve = useApprovePay(query);
  useRefetchOnReturn(query.refetch);

  const lines = query.data?.lines ?? [];
  const unflaggedLines = lines.filter((line) => line.status === 'draft' && canApprove(line));
  const isRateMissing = lines.some((line) => line.blockers.includes('pay_rate_missing'));
  const hasNoRates = query.data?.hasRates === false;

  const openLine = ({ driver }) =>
    navigation.navigate('PayLine', { driverId: driver.id, from: period.from, to: period.to });
  const showThisWeek = () => setPeriod(buildPayPeriod('week', todayKey));

  const renderItem = ({ item: line }) =>
    isPlainRow(line) ? (
      <PayLineRow line={line} onPress={() => openLine(line)} />
    ) : (
      <PayLineCard line={line} onOpen={() => openLine(line)} onApprove={() => approve([line])} />
    );

  return (
    <ListScreen
      header={
        <Header
          title="Pay reconciliation"
          onBack={navigation.goBack}
          trailing={lines.length > 0 ? <ExportButton period={period} /> : null}
        />
      }
      footer={
        unflaggedLines.length > 0 ? (
          <Button
            label={`Approve ${unflaggedLines.length} unflagged`}
            icon="check-all"
            onPress={() => approve(unflaggedLines)}
          />
        ) : null
      }
      query={query}
      items={[...lines.filter(needsAttention), ...lines.filter(isPlainRow)]}
      keyExtractor={getDriverId}
      isGrouped={isPlainRow}
      renderItem={renderItem}
      listHeader={
        <Stack>
          <PeriodPicker period={period} onChange={setPeriod} />
          {hasNoRates || isRateMissing ? (
            <MissingRateBanner
              message={hasNoRates ? 'No pay rate yet.' : 'Some of this work has no pay rate.'}
              firstDayKey={period.from}
            />
          ) : null}
          {query.isPending ? <Skeleton height={150} /> : null}
          {lines.length > 0 ? <PayTotalsCard payroll={query.data} /> : null}
        </Stack>
      }
      empty={
        <EmptyState
          illustration="calendar"
          title="No work in this period"
          message="Pay comes from each driver’s work diary and shifts."
          action={period.to < todayKey ? { label: 'Show this week', onPress: showThisWeek } : null}
        />
      }
    />
  );
}

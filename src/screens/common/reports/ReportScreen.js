import { useState } from 'react';
import { DeliveryProgress } from '../../../components/DeliveryProgress';
import { DriverContactCard } from '../../../components/DriverContactCard';
import { PhotoStrip } from '../../../components/photos';
import {
  Button,
  Card,
  DetailRow,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { useUser } from '../../../context/AccountContext';
import { useOutboxItem } from '../../../hooks/useOutbox';
import { useReport } from '../../../hooks/useReports';
import { formatCoordinates, formatDateTime, formatMoney } from '../../../utils/format';
import { getReportBadge, REPORT_TYPES } from '../../../utils/reportLabels';
import { AdvanceReportSheet, NEXT_STEPS } from './AdvanceReportSheet';
import { ReportSteps } from './ReportSteps';

function AccountOfEvent({ report }) {
  const { timeZone } = useUser();
  const { label, icon, tone } = REPORT_TYPES[report.type];
  const coordinates = formatCoordinates(report);
  return (
    <>
      <Card>
        <Stack>
          <ListRow
            isPadded={false}
            icon={icon}
            tone={tone}
            title={formatDateTime(report.occurredAt, timeZone)}
            subtitle={report.location}
          />
          <Text selectable>{report.description}</Text>
          <PhotoStrip photos={report.photos} title={label} />
        </Stack>
      </Card>
      <ListCard>
        {report.type === 'infringement' ? (
          <DetailRow label="Notice number" value={report.noticeNo ?? 'Not given'} />
        ) : null}
        {report.amount === null ? null : (
          <DetailRow label="Amount" value={formatMoney(report.amount)} />
        )}
        {coordinates ? <DetailRow label="GPS" value={coordinates} /> : null}
      </ListCard>
    </>
  );
}

export function ReportScreen({ navigation, route }) {
  const { reportId } = route.params;
  const isManager = useUser().role !== 'driver';
  const query = useReport(reportId);
  const outboxItem = useOutboxItem(reportId);
  // The sheet keeps its own step, so a review note cannot close a report that someone else reviewed.
  const [sheetStep, setSheetStep] = useState(null);
  const report = query.data;
  const nextStep = isManager && NEXT_STEPS[report?.status];

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={report ? REPORT_TYPES[report.type].label : 'Report'}
          subtitle={report?.vehicle.rego}
          onBack={navigation.goBack}
          trailing={report && <Pill {...getReportBadge(report)} />}
        />
      }
      footer={
        nextStep && (
          <Button
            label={nextStep.label}
            icon={nextStep.icon}
            onPress={() => setSheetStep(nextStep)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <AccountOfEvent report={report} />
            {isManager ? (
              <>
                <DriverContactCard driver={report.driver} />
                <ListCard>
                  <VehicleLinkRow vehicle={report.vehicle} />
                  {report.type === 'infringement' ? null : (
                    <ListRow
                      icon="wrench-outline"
                      title="Raise a defect"
                      subtitle="If the vehicle needs a repair"
                      onPress={() =>
                        navigation.navigate('RaiseDefect', { vehicleId: report.vehicle.id })
                      }
                    />
                  )}
                </ListCard>
              </>
            ) : null}
            <Section title="Progress" isCompact>
              {report.deliveryStatus ? (
                <DeliveryProgress item={outboxItem} />
              ) : (
                <ReportSteps report={report} />
              )}
            </Section>
          </>
        )}
      </QueryState>
      {sheetStep ? (
        <AdvanceReportSheet
          reportId={reportId}
          step={sheetStep}
          onClose={() => setSheetStep(null)}
        />
      ) : null}
    </Screen>
  );
}

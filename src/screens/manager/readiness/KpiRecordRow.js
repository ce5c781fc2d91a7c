import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, Pill, Plate } from '../../../components/ui';
import { formatDate, formatKm, formatWeekday, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES } from '../../../utils/labels';
import { BreachRow } from '../fatigue/BreachRow';
import { getKpi } from './kpis';

function OutcomePill({ isMissed, missedLabel, metLabel }) {
  if (isMissed) return <Pill label={missedLabel} tone="warning" />;
  return <Pill label={metLabel} tone="success" icon="check" />;
}

function ShiftRow({ record, navigate }) {
  const { id, day, driverName, missedDay } = record;
  const missedText = missedDay ? `\nNo pre-trip on ${formatWeekday(missedDay)}` : '';
  return (
    <ListRow
      leading={<Avatar name={driverName} />}
      title={driverName}
      subtitle={formatWeekday(day) + missedText}
      trailing={
        <OutcomePill isMissed={Boolean(missedDay)} missedLabel="Missed" metLabel="Signed" />
      }
      onPress={() => navigate('Shift', { shiftId: id })}
    />
  );
}

function RepairRow({ record, navigate }) {
  const { id, day, rego, itemLabel, severity, repairMinutes } = record;
  return (
    <ListRow
      leading={<Plate rego={rego} />}
      title={itemLabel}
      subtitle={joinDetails(DEFECT_SEVERITY_BADGES[severity].label, formatWeekday(day))}
      trailing={<Pill label={getKpi('repairs').unit.formatValue(repairMinutes)} tone="primary" />}
      onPress={() => navigate('Defect', { defectId: id })}
    />
  );
}

function ServiceRow({ record, navigate }) {
  const { day, vehicleId, rego, isDone, isMissed, dueDate, dueKm } = record;
  const limits = [dueDate && formatDate(dueDate), dueKm !== null && formatKm(dueKm)];
  return (
    <ListRow
      leading={<Plate rego={rego} />}
      title={isDone ? formatWeekday(day) : 'Not done'}
      subtitle={`Due ${limits.filter(Boolean).join(' or ')}`}
      trailing={
        <OutcomePill
          isMissed={isMissed}
          missedLabel={isDone ? 'Late' : 'Overdue'}
          metLabel="On time"
        />
      }
      onPress={() => navigate('Vehicle', { vehicleId })}
    />
  );
}

function PossibleBreachRow({ record, navigate }) {
  const openDiary = () =>
    navigate('DriverDiary', { driverId: record.driver.id, dayKey: record.day });
  return <BreachRow breach={record} showsDriver onPress={openDiary} />;
}

function DiaryDayRow({ record, navigate }) {
  const { day, driverId, driverName, isMissed } = record;
  return (
    <ListRow
      leading={<Avatar name={driverName} />}
      title={driverName}
      subtitle={formatWeekday(day)}
      trailing={<OutcomePill isMissed={isMissed} missedLabel="Unconfirmed" metLabel="Confirmed" />}
      onPress={() => navigate('DriverDiary', { driverId, dayKey: day })}
    />
  );
}

const ROWS_BY_KPI_NAME = {
  preTrips: ShiftRow,
  repairs: RepairRow,
  services: ServiceRow,
  breaches: PossibleBreachRow,
  diaryDays: DiaryDayRow,
};

export function KpiRecordRow({ kpi, record }) {
  const { navigate } = useNavigation();
  const RecordRow = ROWS_BY_KPI_NAME[kpi.name];
  return <RecordRow record={record} navigate={navigate} />;
}

import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill, useIsNarrow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatRelativeTime, joinDetails } from '../../../utils/format';
import { getReportBadge, REPORT_TYPES } from '../../../utils/reportLabels';

export function ReportRow({ report }) {
  const navigation = useNavigation();
  const { role, timeZone } = useUser();
  const isNarrow = useIsNarrow();
  const { label, icon, tone } = REPORT_TYPES[report.type];
  const time = formatRelativeTime(report.occurredAt, useNow(), timeZone);
  const subject = joinDetails(report.vehicle.rego, role !== 'driver' && report.driver.name);
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={tone}
      title={label}
      subtitle={`${subject}\n${time}`}
      trailing={<Pill {...getReportBadge(report)} />}
      onPress={() => navigation.push('Report', { reportId: report.id })}
    />
  );
}

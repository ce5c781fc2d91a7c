import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill, Text, useIsNarrow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useTodayKey } from '../../../hooks/useTodayKey';
import {
  formatExcerpt,
  formatKm,
  formatMoney,
  formatRelativeDay,
  formatRelativeTime,
  joinDetails,
} from '../../../utils/format';
import {
  DEFECT_SEVERITY_BADGES,
  getChecklistItemIcon,
  INSPECTION_KIND_LABELS,
  getDefectBadge,
  INSPECTION_RESULT_BADGES,
} from '../../../utils/labels';
import { getDayKey } from '../../../utils/time';
import { ReportRow } from '../../common/reports/ReportRow';
import { CameraEventRow } from './CameraEventRow';

export const TIMELINE_FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'service', label: 'Services' },
  { value: 'inspection', label: 'Inspections' },
  { value: 'defect', label: 'Defects' },
  { value: 'report', label: 'Reports' },
  { value: 'camera', label: 'Cameras' },
];

const MAX_EXCERPT_LENGTH = 80;

export function DefectRow({ defect }) {
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const day = formatRelativeDay(getDayKey(defect.reportedAt, timeZone), useTodayKey());
  const severityBadge = DEFECT_SEVERITY_BADGES[defect.severity];
  return (
    <ListRow
      icon={isNarrow ? undefined : getChecklistItemIcon(defect.itemCode)}
      tone={severityBadge.tone}
      title={`${defect.itemLabel} defect`}
      subtitle={`${formatExcerpt(defect.note, MAX_EXCERPT_LENGTH)}\n${day}`}
      trailing={<Pill {...getDefectBadge(defect)} />}
      onPress={() => navigation.push('Defect', { defectId: defect.id })}
    />
  );
}

function SignedInspectionRow({ inspection }) {
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const signedTime = formatRelativeTime(inspection.signedAt, useNow(), useUser().timeZone);
  return (
    <ListRow
      icon={isNarrow ? undefined : 'clipboard-check-outline'}
      tone="neutral"
      title={INSPECTION_KIND_LABELS[inspection.kind]}
      subtitle={`${inspection.driver.name}\n${signedTime}`}
      trailing={<Pill {...INSPECTION_RESULT_BADGES[inspection.result]} />}
      onPress={() => navigation.push('Inspection', { inspectionId: inspection.id })}
    />
  );
}

function ServiceRow({ record, onOpen }) {
  const isNarrow = useIsNarrow();
  const day = formatRelativeDay(record.date, useTodayKey());
  return (
    <ListRow
      icon={isNarrow ? undefined : 'wrench-outline'}
      title={formatExcerpt(record.work, MAX_EXCERPT_LENGTH)}
      subtitle={joinDetails(day, record.odometerKm !== null && formatKm(record.odometerKm))}
      trailing={<Text variant="label">{formatMoney(record.cost)}</Text>}
      onPress={() => onOpen(record)}
    />
  );
}

export function TimelineRow({ entry: { type, record }, onOpenService }) {
  switch (type) {
    case 'service':
      return <ServiceRow record={record} onOpen={onOpenService} />;
    case 'inspection':
      return <SignedInspectionRow inspection={record} />;
    case 'defect':
      return <DefectRow defect={record} />;
    case 'report':
      return <ReportRow report={record} />;
    case 'camera':
      return <CameraEventRow event={record} />;
    default:
      // A newer server can send a type that this version of the app does not know.
      return null;
  }
}

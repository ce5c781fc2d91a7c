import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Banner,
  Button,
  Chip,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  Row,
  SearchField,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import {
  buildDayScale,
  buildScheduleRows,
  getWeekStartKey,
  matchesSearch,
} from '../../../domain/schedule';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useSchedule } from '../../../hooks/useSchedule';
import { useSearch } from '../../../hooks/useSearch';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatCount } from '../../../utils/format';
import { CopyWeekSheet } from './CopyWeekSheet';
import { DayAxis } from './DayTrack';
import { getProblemBanner } from './scheduleLabels';
import { ScheduleRow } from './ScheduleRow';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { SwapVehicleSheet } from './SwapVehicleSheet';
import { WeekStrip } from './WeekStrip';

const AXIS_ITEM = { id: 'axis' };
const MAX_WARNING_COUNT = 2;
const MIN_SEARCHABLE_ROW_COUNT = 30;

function FatigueWarnings({ shifts }) {
  const navigation = useNavigation();
  const warnings = shifts.flatMap(({ id, problems }) =>
    problems.filter(({ code }) => code === 'fatigue').map((problem) => ({ id, problem })),
  );
  if (warnings.length > MAX_WARNING_COUNT) {
    const message = `${formatCount(warnings.length, 'shift')} do not fit the fatigue limits. Open an amber shift to see why.`;
    return <Banner {...getProblemBanner({ code: 'fatigue', message })} />;
  }
  return warnings.map(({ id, problem }) => (
    <Banner
      key={id}
      {...getProblemBanner(problem)}
      action={{ label: 'Edit', onPress: () => navigation.navigate('ShiftForm', { shiftId: id }) }}
    />
  ));
}

function EmptySchedule({ schedule, search }) {
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  if (search) return <EmptyState illustration="search" title="Nothing matches that search" />;
  const hasVehicles = schedule?.vehicles.length > 0;
  return (
    <EmptyState
      illustration={hasVehicles ? 'people' : 'truck'}
      title={`No ${hasVehicles ? 'drivers' : 'vehicles'} yet – add one in Admin`}
      message={isAdmin ? 'A shift needs a driver and a truck.' : 'Your admin can do this.'}
      action={isAdmin && { label: 'Open Admin', onPress: () => navigation.navigate('Admin') }}
    />
  );
}

export function ScheduleScreen({ navigation }) {
  const { timeZone } = useUser();
  const todayKey = useTodayKey();
  const isNarrow = useIsNarrow();
  const [selectedDayKey, setSelectedDayKey] = useState(null);
  const [view, setView] = useState('drivers');
  const [swap, setSwap] = useState(null);
  const [isCopying, setIsCopying] = useState(false);
  const { search, searchFieldProps } = useSearch();
  const dayKey = selectedDayKey ?? todayKey;
  const query = useSchedule(dayKey);
  useRefetchOnReturn(query.refetch);

  const schedule = query.data;
  const scale = buildDayScale(dayKey, timeZone);
  const rows = useMemo(() => {
    const isEmpty = !schedule || schedule.vehicles.length + schedule.shifts.length === 0;
    return isEmpty ? [] : buildScheduleRows(schedule, view);
  }, [schedule, view]);
  const matchingRows = rows.filter(({ subject }) => matchesSearch(subject, search));
  const isSearchable = rows.length >= MIN_SEARCHABLE_ROW_COUNT || searchFieldProps.value !== '';

  const renderItem = ({ item }) =>
    item === AXIS_ITEM ? (
      <DayAxis scale={scale} />
    ) : (
      <ScheduleRow row={item} view={view} dayKey={dayKey} scale={scale} onSwap={setSwap} />
    );

  return (
    <ListScreen
      header={
        <Header
          title="Schedule"
          trailing={
            <Row gap="sm">
              <IconButton
                variant="secondary"
                icon="file-upload-outline"
                label="Import stops"
                onPress={() => navigation.navigate('Import', { kind: 'stops' })}
              />
              <Button
                size="small"
                icon={isNarrow ? undefined : 'plus'}
                label="New shift"
                onPress={() => navigation.navigate('ShiftForm', { dayKey })}
              />
            </Row>
          }
        />
      }
      query={query}
      items={matchingRows.length > 0 ? [AXIS_ITEM, ...matchingRows] : []}
      renderItem={renderItem}
      listHeader={
        <>
          <WeekStrip dayKey={dayKey} onChange={setSelectedDayKey} />
          <Row wrap gap="xs" justify="space-between">
            <Row gap="sm">
              <Chip
                label="Drivers"
                isSelected={view === 'drivers'}
                onPress={() => setView('drivers')}
              />
              <Chip
                label="Vehicles"
                isSelected={view === 'vehicles'}
                onPress={() => setView('vehicles')}
              />
            </Row>
            <Button
              variant="text"
              label={isNarrow ? 'Copy week' : 'Copy last week'}
              aria-label="Copy last week"
              onPress={() => setIsCopying(true)}
            />
          </Row>
          {isSearchable ? (
            <SearchField placeholder={`Search ${view}`} {...searchFieldProps} />
          ) : null}
          <FatigueWarnings shifts={schedule?.shifts ?? []} />
        </>
      }
      skeleton={<ScheduleSkeleton />}
      empty={<EmptySchedule schedule={schedule} search={search} />}
    >
      {swap ? <SwapVehicleSheet {...swap} onClose={() => setSwap(null)} /> : null}
      {isCopying ? (
        <CopyWeekSheet weekStartKey={getWeekStartKey(dayKey)} onClose={() => setIsCopying(false)} />
      ) : null}
    </ListScreen>
  );
}

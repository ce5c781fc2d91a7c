import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Plate, Row, Text, Touchable, useIsNarrow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useStyles } from '../../../context/ThemeContext';
import { findUnusableVehicle, getBarSpan } from '../../../domain/schedule';
import { isOutOfService } from '../../../domain/vehicle';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { DayTrack, ShiftBar, TrackLabel } from './DayTrack';
import {
  formatShiftTimes,
  getBarAppearance,
  getVehicleNoun,
  listShiftDetails,
  shortenShiftTimes,
} from './scheduleLabels';

const getSubjectName = (subject) => subject.name ?? subject.rego;

function Lane({ subject, isTitled = true, details, label, scale, onPress, children }) {
  const styles = useStyles(createStyles);
  const title = subject.rego ? (
    <Plate rego={subject.rego} />
  ) : (
    <Text variant="bodyStrong">{subject.name}</Text>
  );
  return (
    <Touchable
      aria-label={`${getSubjectName(subject)}, ${label}`}
      onPress={onPress}
      style={[styles.lane, !isTitled && styles.laterLane]}
      pressedStyle={styles.pressed}
    >
      <Row wrap gap="xs" justify="space-between">
        {isTitled ? title : <View />}
        <Text variant="meta" color="secondary">
          {details}
        </Text>
      </Row>
      <DayTrack scale={scale}>{children}</DayTrack>
    </Touchable>
  );
}

function FreeLane({ subject, view, dayKey, scale }) {
  const navigation = useNavigation();
  const details = view === 'vehicles' ? VEHICLE_TYPE_LABELS[subject.type] : null;
  const laneProps = { subject, scale };

  if (isOutOfService(subject)) {
    const openDefects = () => navigation.navigate('Defects', { vehicleId: subject.id });
    return (
      <Lane {...laneProps} details={details} label="out of service" onPress={openDefects}>
        <TrackLabel icon="alert-octagon-outline" label="Out of service" tone="danger" />
      </Lane>
    );
  }
  const params = { dayKey, [view === 'drivers' ? 'driverId' : 'vehicleId']: subject.id };
  return (
    <Lane
      {...laneProps}
      details={joinDetails(details, 'Free')}
      label="free, add a shift"
      onPress={() => navigation.navigate('ShiftForm', params)}
    >
      <TrackLabel icon="plus" label="Add a shift" tone="primary" />
    </Lane>
  );
}

function ShiftLane({ shift, subject, view, scale, isTitled, onSwap }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const details = joinDetails(...listShiftDetails(shift, subject));
  const times = formatShiftTimes(shift, timeZone);
  const barTimes = useIsNarrow() ? shortenShiftTimes(times) : times;
  const vehicle = findUnusableVehicle(shift);
  const canSwap = vehicle && (view === 'drivers' || vehicle.id === subject.id);

  return (
    <>
      <Lane
        subject={subject}
        isTitled={isTitled}
        details={details}
        label={[times, details, ...shift.problems.map(({ message }) => message)].join(', ')}
        scale={scale}
        onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
      >
        <ShiftBar span={getBarSpan(shift, scale)} appearance={getBarAppearance(shift, barTimes)} />
      </Lane>
      {canSwap ? (
        <Row justify="space-between" style={styles.swap}>
          <Text variant="meta" color="secondary">
            {times}
          </Text>
          <Button
            size="small"
            variant="secondary"
            label={`Swap ${getVehicleNoun(vehicle)}`}
            aria-label={`Swap ${getVehicleNoun(vehicle)}: ${shift.driver.name}`}
            onPress={() =>
              onSwap({
                vehicle,
                shift: { ...shift, plannedStart: shift.start, plannedEnd: shift.end },
              })
            }
          />
        </Row>
      ) : null}
    </>
  );
}

/** One lane for each shift, so that a short shift is as easy to tap as a long one. */
export function ScheduleRow({ row: { subject, shifts }, view, dayKey, scale, onSwap }) {
  if (shifts.length === 0) {
    return <FreeLane subject={subject} view={view} dayKey={dayKey} scale={scale} />;
  }
  return shifts.map((shift, index) => (
    <ShiftLane
      key={shift.id}
      shift={shift}
      subject={subject}
      view={view}
      scale={scale}
      isTitled={index === 0}
      onSwap={onSwap}
    />
  ));
}

const createStyles = (colors) => ({
  lane: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  laterLane: { paddingTop: 0 },
  pressed: { backgroundColor: colors.pressed },
  swap: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

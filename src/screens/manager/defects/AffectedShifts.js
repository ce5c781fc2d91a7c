import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ListCard,
  ListRow,
  Row,
  Section,
  Touchable,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { spacing } from '../../../theme/tokens';
import { formatRelativeTime } from '../../../utils/format';
import { getVehicleNoun } from '../schedule/scheduleLabels';
import { SwapVehicleSheet } from '../schedule/SwapVehicleSheet';

const COLLAPSED_SHIFT_COUNT = 3;

function AffectedShiftRow({ shift, swapLabel, onSwap }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const isNarrow = useIsNarrow();
  const startText = formatRelativeTime(shift.plannedStart, useNow(), timeZone);
  const openShift = () => navigation.navigate('Shift', { shiftId: shift.id });

  return (
    <Row gap="sm" style={styles.row}>
      <Touchable onPress={openShift} style={styles.shift}>
        <ListRow
          isPadded={false}
          icon={isNarrow ? null : 'calendar-blank-outline'}
          tone="warning"
          title={startText}
          subtitle={shift.driver.name}
        />
      </Touchable>
      <Button
        size="small"
        variant="secondary"
        label={swapLabel}
        aria-label={`${swapLabel}: ${shift.driver.name}, ${startText}`}
        onPress={onSwap}
      />
    </Row>
  );
}

export function AffectedShifts({ shifts, vehicle }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [swappedShift, setSwappedShift] = useState(null);
  const shownShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);
  const showAll = { label: `Show all ${shifts.length}`, onPress: () => setIsExpanded(true) };

  return (
    <Section
      title="Shifts affected"
      isCompact
      action={shownShifts.length < shifts.length ? showAll : null}
    >
      <ListCard>
        {shownShifts.map((shift) => (
          <AffectedShiftRow
            key={shift.id}
            shift={shift}
            swapLabel={`Swap ${getVehicleNoun(vehicle)}`}
            onSwap={() => setSwappedShift(shift)}
          />
        ))}
      </ListCard>
      {swappedShift ? (
        <SwapVehicleSheet
          shift={swappedShift}
          vehicle={vehicle}
          onClose={() => setSwappedShift(null)}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  shift: { flex: 1, paddingVertical: spacing.md },
});

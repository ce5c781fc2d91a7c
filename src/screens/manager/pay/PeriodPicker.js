import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipRow,
  DateField,
  IconButton,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components/ui';
import {
  buildPayPeriod,
  countPeriodDays,
  getAdjacentPeriod,
  MAX_PAY_PERIOD_DAYS,
} from '../../../domain/payPeriod';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatPeriod } from './payLabels';

const KIND_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'fortnight', label: 'Fortnight' },
  { value: 'custom', label: 'Custom' },
];

function getPeriodError(period) {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) return 'The last day is before the first day';
  return dayCount > MAX_PAY_PERIOD_DAYS ? `Choose ${MAX_PAY_PERIOD_DAYS} days or fewer` : null;
}

function CustomPeriodSheet({ initialPeriod, onSelect, onClose }) {
  const [period, setPeriod] = useState({ ...initialPeriod, kind: 'custom' });
  const error = getPeriodError(period);

  function selectPeriod() {
    onSelect(period);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Custom period"
      onClose={onClose}
      footer={<Button label="Show pay" isDisabled={Boolean(error)} onPress={selectPeriod} />}
    >
      <DateField
        label="First day"
        value={period.from}
        onChange={(from) => setPeriod({ ...period, from })}
      />
      <DateField
        label="Last day"
        value={period.to}
        error={error}
        onChange={(to) => setPeriod({ ...period, to })}
      />
    </Sheet>
  );
}

export function PeriodPicker({ period, onChange }) {
  const todayKey = useTodayKey();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const includesToday = period.to >= todayKey;

  function selectKind(kind) {
    if (kind === 'custom') setIsSheetOpen(true);
    else onChange(buildPayPeriod(kind, includesToday ? todayKey : period.to));
  }

  return (
    <Stack>
      <ChipRow options={KIND_OPTIONS} value={period.kind} onChange={selectKind} />
      <Row gap="sm">
        <IconButton
          icon="chevron-left"
          label="Previous period"
          onPress={() => onChange(getAdjacentPeriod(period, -1))}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.label}>
          {formatPeriod(period.from, period.to)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next period"
          isDisabled={includesToday}
          onPress={() => onChange(getAdjacentPeriod(period, 1))}
        />
      </Row>
      {isSheetOpen ? (
        <CustomPeriodSheet
          initialPeriod={period}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });

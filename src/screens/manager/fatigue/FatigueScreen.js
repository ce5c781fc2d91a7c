import { useState } from 'react';
import {
  Card,
  ChipRow,
  EmptyState,
  Header,
  ListScreen,
  Skeleton,
  StatRow,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useClock';
import { useBreaches, useFleetFatigue } from '../../../hooks/useFleetFatigue';
import { BreachRow } from './BreachRow';
import { describeDriverFatigue } from './describeDriverFatigue';
import { DriverFatigueRow } from './DriverFatigueRow';

const VIEW_OPTIONS = [
  { value: 'drivers', label: 'Drivers' },
  { value: 'breaches', label: 'Possible breaches' },
];

const getDriverId = (summary) => summary.driver.id;

function FleetTotals({ summaries, now }) {
  const tones = summaries.map((summary) => describeDriverFatigue(summary, now).tone);
  const countTone = (expectedTone) => tones.filter((tone) => tone === expectedTone).length;
  const workingCount = summaries.filter(({ state }) => state?.restDueAt).length;
  return (
    <Card tone="primary">
      <StatRow
        stats={[
          { value: workingCount, suffix: `/${summaries.length}`, label: 'at work' },
          { value: countTone('warning'), label: 'rest soon' },
          { value: countTone('danger'), label: 'rest now' },
        ]}
      />
    </Card>
  );
}

function DriverList({ header, viewChips, onOpenDiary }) {
  const query = useFleetFatigue();
  const now = useNow();
  const summaries = query.data?.items ?? [];
  return (
    <ListScreen
      header={header}
      query={query}
      items={summaries}
      keyExtractor={getDriverId}
      listHeader={
        <>
          {viewChips}
          {query.isPending ? <Skeleton height={84} /> : null}
          {summaries.length > 0 ? <FleetTotals summaries={summaries} now={now} /> : null}
        </>
      }
      renderItem={({ item }) => (
        <DriverFatigueRow summary={item} now={now} onPress={() => onOpenDiary(item.driver.id)} />
      )}
      empty={
        <EmptyState
          illustration="people"
          title="No drivers yet"
          message="Each driver’s hours appear here once an admin adds them."
        />
      }
    />
  );
}

function BreachList({ header, viewChips, onOpenDiary }) {
  const { query, items } = useBreaches();
  return (
    <ListScreen
      header={header}
      query={query}
      items={items}
      listHeader={
        <>
          {viewChips}
          <Text variant="meta" color="secondary">
            Counted from each diary under standard hours, with the law’s risk category. Check with
            the driver: a missed entry looks the same.
          </Text>
        </>
      }
      renderItem={({ item }) => (
        <BreachRow
          breach={item}
          showsDriver
          onPress={() => onOpenDiary(item.driver.id, item.day)}
        />
      )}
      empty={
        <EmptyState
          title="No possible breaches"
          message="Every diary received is within standard hours."
        />
      }
    />
  );
}

export function FatigueScreen({ navigation }) {
  const [view, setView] = useState('drivers');
  const List = view === 'drivers' ? DriverList : BreachList;
  return (
    <List
      header={<Header title="Fatigue" subtitle="Standard hours" onBack={navigation.goBack} />}
      viewChips={<ChipRow options={VIEW_OPTIONS} value={view} onChange={setView} />}
      onOpenDiary={(driverId, dayKey) => navigation.navigate('DriverDiary', { driverId, dayKey })}
    />
  );
}

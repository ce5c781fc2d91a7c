import {
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  ListScreen,
  Pill,
  Section,
  Text,
} from '../../../components/ui';
import { findCurrentRate } from '../../../domain/pay';
import { usePayRates } from '../../../hooks/usePay';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatDate } from '../../../utils/format';
import { describeOvertime, describeRateAmounts } from '../../../utils/payRateLabels';

const ALL_DRIVERS = { id: 'all', name: 'All drivers' };

/** Returns the rates for all drivers, then each driver's own by name. */
function groupByDriver(rates) {
  const groupsById = new Map();
  for (const rate of rates) {
    const { id, name } = rate.driver ?? ALL_DRIVERS;
    if (!groupsById.has(id)) groupsById.set(id, { id, name, rates: [] });
    groupsById.get(id).rates.push(rate);
  }
  const getRank = ({ id }) => (id === ALL_DRIVERS.id ? 0 : 1);
  return [...groupsById.values()].sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}

function RateSection({ title, rates, onOpen }) {
  const todayKey = useTodayKey();
  const currentRate = findCurrentRate(rates, todayKey);

  function getBadge(rate) {
    if (rate === currentRate) return { label: 'Current', tone: 'success' };
    return rate.effectiveFrom > todayKey
      ? { label: 'Upcoming', tone: 'primary' }
      : { label: 'Past' };
  }

  return (
    <Section title={title} isCompact>
      <ListCard>
        {rates.map((rate) => (
          <ListRow
            key={rate.id}
            title={describeRateAmounts(rate)}
            subtitle={`Overtime ${describeOvertime(rate)}\nFrom ${formatDate(rate.effectiveFrom)}`}
            trailing={<Pill {...getBadge(rate)} />}
            onPress={() => onOpen(rate)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function PayRatesScreen({ navigation }) {
  const query = usePayRates();
  const rates = query.data?.items ?? [];
  const openRate = (rate) => navigation.navigate('PayRateForm', { rate });
  const defaultRates = rates.filter((rate) => !rate.driver);
  const baseRate = findCurrentRate(defaultRates, useTodayKey());
  const addRate = () => navigation.navigate('PayRateForm', { baseRate });

  return (
    <ListScreen
      header={<Header title="Pay rates" onBack={navigation.goBack} />}
      footer={
        rates.length > 0 ? <Button label="Add pay rate" icon="plus" onPress={addRate} /> : null
      }
      query={query}
      items={groupByDriver(rates)}
      isGrouped={false}
      renderItem={({ item }) => (
        <RateSection title={item.name} rates={item.rates} onOpen={openRate} />
      )}
      listHeader={
        rates.length > 0 ? (
          <Text color="secondary">
            Each day is paid at the rate in force that day. A driver’s own rate comes before the
            rate for all drivers.
          </Text>
        ) : null
      }
      empty={
        <EmptyState
          illustration="document"
          title="No pay rate yet"
          message="Add one rate for all drivers, and Haulbook works out pay from their diaries."
          action={{ label: 'Add pay rate', onPress: addRate }}
        />
      }
    />
  );
}

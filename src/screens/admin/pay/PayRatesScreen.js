import {
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { findCurrentRate } from '../../../domain/pay';
import { usePayRates } from '../../../hooks/usePay';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatDate } from '../../../utils/format';
import { describeOvertime, describeRateAmounts } from '../../../utils/payRateLabels';

function listDrivers(rates) {
  const drivers = rates.flatMap((rate) => rate.driver ?? []);
  const driversById = new Map(drivers.map((driver) => [driver.id, driver]));
  return [...driversById.values()].sort((first, second) => first.name.localeCompare(second.name));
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

  if (rates.length === 0) return null;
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

  function renderRates() {
    if (rates.length === 0) {
      return (
        <EmptyState
          illustration="document"
          title="No pay rate yet"
          message="Add one rate for all drivers, and Haulbook works out pay from their diaries."
          action={{ label: 'Add pay rate', onPress: addRate }}
        />
      );
    }
    return (
      <>
        <Text color="secondary">
          Each day is paid at the rate in force that day. A driver’s own rate comes before the rate
          for all drivers.
        </Text>
        <RateSection title="All drivers" rates={defaultRates} onOpen={openRate} />
        {listDrivers(rates).map((driver) => (
          <RateSection
            key={driver.id}
            title={driver.name}
            rates={rates.filter((rate) => rate.driver?.id === driver.id)}
            onOpen={openRate}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Pay rates" onBack={navigation.goBack} />}
      footer={
        rates.length > 0 ? <Button label="Add pay rate" icon="plus" onPress={addRate} /> : null
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{renderRates}</QueryState>
    </Screen>
  );
}

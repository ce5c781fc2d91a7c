import { DeliveryProgress } from '../../../components/DeliveryProgress';
import { Button, ResultHero, Screen } from '../../../components/ui';
import { useOutboxItem } from '../../../hooks/useOutbox';

function getHero({ localData: { itemLabel, rego }, payload, status }) {
  if (payload.severity === 'minor') {
    const message = `Drivers of ${rego} see the ${itemLabel} defect at their next pre-trip.`;
    return { tone: 'warning', icon: 'wrench-outline', title: 'Defect raised', message };
  }
  const hero = { tone: 'danger', icon: 'alert-octagon' };
  return status === 'sent'
    ? { ...hero, title: `${rego} is out of service`, message: 'Until a repair is signed off.' }
    : { ...hero, title: 'Defect raised', message: `${rego} goes out of service once this sends.` };
}

export function RaiseDefectResultScreen({ navigation, route }) {
  const item = useOutboxItem(route.params.reportId);
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      {item ? (
        <>
          <ResultHero {...getHero(item)} />
          <DeliveryProgress item={item} />
        </>
      ) : null}
    </Screen>
  );
}

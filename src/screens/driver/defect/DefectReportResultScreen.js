import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { DeliveryProgress } from '../../../components/DeliveryProgress';
import { Button, ResultHero, Screen } from '../../../components/ui';
import { useOutboxItem } from '../../../hooks/useOutbox';
import { buildOutOfServiceHero } from './outOfServiceHero';

export function DefectReportResultScreen({ navigation, route }) {
  const item = useOutboxItem(route.params.reportId);
  if (!item) return null;
  const { rego, itemLabel } = item.localData;
  const isMajor = item.payload.severity === 'major';

  return (
    <Screen
      footer={
        <>
          {isMajor ? <CallOfficeButton /> : null}
          <Button
            label="Back to Home"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </>
      }
    >
      {isMajor ? (
        <ResultHero {...buildOutOfServiceHero([rego])} />
      ) : (
        <ResultHero
          tone="warning"
          icon="wrench-outline"
          title="Defect reported"
          message={`Noted for the workshop: ${itemLabel}, ${rego}.`}
        />
      )}
      <DeliveryProgress item={item} />
    </Screen>
  );
}

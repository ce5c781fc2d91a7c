import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { DeliveryProgress } from '../../../components/DeliveryProgress';
import { Button, ResultHero, Screen } from '../../../components/ui';
import { useOutboxItem } from '../../../hooks/useOutbox';

const HEROES = {
  queued: { tone: 'primary', icon: 'cloud-upload-outline', title: 'Report saved' },
  sent: { tone: 'success', title: 'Report sent' },
  failed: { tone: 'danger', title: 'Report not accepted' },
};

const ADVICE = {
  incident: 'Call the office as well, so that they can help straight away.',
  infringement: 'Keep the notice and hand it to the office.',
  damage: 'If the vehicle may not be safe to drive, report a defect too.',
};

export function ReportResultScreen({ navigation, route }) {
  const item = useOutboxItem(route.params.reportId);
  const { type } = item?.payload ?? {};

  return (
    <Screen
      footer={
        <>
          {type === 'incident' ? <CallOfficeButton /> : null}
          {type === 'damage' ? (
            <Button
              label="Report a defect"
              variant="secondary"
              onPress={() => navigation.replace('ReportDefect')}
            />
          ) : null}
          <Button
            label="Done"
            variant={type === 'incident' ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {/* A refused report can be discarded from the outbox while this screen is under it. */}
      {item ? (
        <>
          <ResultHero {...HEROES[item.status]} message={ADVICE[type]} />
          <DeliveryProgress item={item} />
        </>
      ) : (
        <ResultHero tone="neutral" icon="delete-outline" title="Report discarded" />
      )}
    </Screen>
  );
}

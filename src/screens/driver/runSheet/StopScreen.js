import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner, Button, Header, Pill, Row, Screen } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isStopCompleted } from '../../../domain/runSheet';
import { useCurrentRunSheet, useStopItems } from '../../../hooks/useDriverRunSheets';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatRelativeDay } from '../../../utils/format';
import { describeStopOutcome, STOP_STATUS_BADGES } from '../../../utils/stopLabels';
import { LoadCard } from './LoadCard';
import { PodCard } from './PodCard';
import { SiteCard } from './SiteCard';
import { StillDrivingNotice } from './StillDrivingNotice';
import { StopLoader } from './StopLoader';
import { useArrive } from './useArrive';

function OpenStopActions({ stop }) {
  const navigation = useNavigation();
  const arrive = useArrive();
  const isPending = stop.status === 'pending';
  const openForm = (name) => navigation.navigate(name, { stopId: stop.id });
  const secondaryProps = { variant: 'secondary', size: 'small', style: styles.action };

  return (
    <>
      {isPending ? (
        <Button label="Arrived" icon="map-marker-check-outline" onPress={() => arrive(stop)} />
      ) : (
        <Button label="Capture POD" icon="draw-pen" onPress={() => openForm('PodForm')} />
      )}
      <Row gap="sm" wrap>
        {isPending ? (
          <Button {...secondaryProps} label="Capture POD" onPress={() => openForm('PodForm')} />
        ) : null}
        <Button
          {...secondaryProps}
          label="Can’t deliver"
          onPress={() => openForm('StopFailureForm')}
        />
      </Row>
    </>
  );
}

function CompletedStopActions({ stop, nextStop }) {
  const navigation = useNavigation();
  return (
    <>
      {nextStop ? (
        <Button
          label="Next stop"
          icon="arrow-right"
          onPress={() => navigation.replace('Stop', { stopId: nextStop.id })}
        />
      ) : (
        <Button
          label="Back to run-sheet"
          onPress={() => navigation.popTo('Tabs', { screen: 'RunSheet' })}
        />
      )}
      {stop.status === 'failed' ? (
        <Button
          label="Deliver it now"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('PodForm', { stopId: stop.id })}
        />
      ) : null}
    </>
  );
}

function StopNotices({ stop, isRemoved }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const refusedItem = useStopItems(stop.id).find(({ status }) => status === 'failed');

  return (
    <>
      {isRemoved && !isStopCompleted(stop) ? (
        <Banner
          tone="warning"
          message="The office took this stop off your run-sheet. If you have delivered it, you can still record that."
        />
      ) : null}
      {stop.status === 'arrived' ? <StillDrivingNotice /> : null}
      {refusedItem ? (
        <Banner
          tone="danger"
          message={`${refusedItem.summary.title} not accepted. ${getErrorMessage({ code: refusedItem.errorCode })}`}
          action={{ label: 'Review', onPress: () => navigation.navigate('Outbox') }}
        />
      ) : null}
      {stop.status === 'failed' ? (
        <Banner tone="danger" message={`Not delivered at ${describeStopOutcome(stop, timeZone)}`} />
      ) : null}
    </>
  );
}

function getTitle({ stop, runSheet }) {
  if (!runSheet) return 'Stop';
  const { stops } = runSheet;
  return `Stop ${stops.findIndex(({ id }) => id === stop.id) + 1} of ${stops.length}`;
}

function Stop({ stop, runSheet }) {
  const navigation = useNavigation();
  const { runSheet: currentRunSheet, todayKey } = useCurrentRunSheet();
  const isUpcoming = runSheet?.date > todayKey && runSheet.id !== currentRunSheet?.id;
  const actions = isStopCompleted(stop) ? (
    <CompletedStopActions stop={stop} nextStop={currentRunSheet?.progress.currentStop} />
  ) : (
    <OpenStopActions stop={stop} />
  );

  return (
    <Screen
      // A new status resets the scroll position, so that the outcome at the top is seen.
      key={stop.status}
      header={
        <Header
          title={getTitle({ stop, runSheet })}
          subtitle={runSheet && formatRelativeDay(runSheet.date, todayKey)}
          trailing={<Pill {...STOP_STATUS_BADGES[stop.status]} />}
          onBack={navigation.goBack}
        />
      }
      footer={isUpcoming ? null : actions}
    >
      <StopNotices stop={stop} isRemoved={!runSheet} />
      {stop.pods.map((pod) => (
        <PodCard key={pod.id} pod={pod} />
      ))}
      <SiteCard
        stop={stop}
        canNavigate={Boolean(runSheet) && !isUpcoming && stop.status !== 'delivered'}
      />
      <LoadCard stop={stop} />
    </Screen>
  );
}

export function StopScreen({ route }) {
  return <StopLoader stopId={route.params.stopId}>{(entry) => <Stop {...entry} />}</StopLoader>;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

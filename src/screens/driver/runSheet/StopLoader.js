import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { EmptyState, Header, QueryState, Screen } from '../../../components/ui';
import { applyItemsToStop, findStop } from '../../../domain/runSheet';
import { useDriverRunSheets, useStopItems } from '../../../hooks/useDriverRunSheets';
import { useStopDrafts } from '../../../hooks/useStopDrafts';

/**
 * Renders children({stop, runSheet}), a whole screen. Once the office has removed the stop,
 * runSheet is null and stop is this phone's copy, so that work in progress can be finished.
 */
export function StopLoader({ stopId, children }) {
  const navigation = useNavigation();
  const query = useDriverRunSheets();
  const items = useStopItems(stopId);
  const draft = useStopDrafts().find(({ stop }) => stop.id === stopId);
  const listed = findStop(query.data ?? [], stopId);
  const [shownStop, setShownStop] = useState(null);
  if (listed && (listed.stop.id !== shownStop?.id || listed.stop.revision !== shownStop.revision)) {
    setShownStop(listed.stop);
  }

  const copy = [shownStop, draft?.stop, items.at(-1)?.localData.stop].find(
    (stop) => stop?.id === stopId,
  );
  const entry = listed ?? (copy && { stop: applyItemsToStop(copy, items), runSheet: null });
  if (entry) return <Fragment key={stopId}>{children(entry)}</Fragment>;

  return (
    <Screen header={<Header title="Stop" onBack={navigation.goBack} />}>
      <QueryState query={query}>
        {() => <EmptyState illustration="map" title="This stop is no longer on your run-sheet" />}
      </QueryState>
    </Screen>
  );
}

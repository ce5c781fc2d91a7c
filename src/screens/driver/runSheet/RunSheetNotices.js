import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/ui';
import { useRunSheetChanges } from '../../../hooks/useDriverRunSheets';
import { useStopDrafts } from '../../../hooks/useStopDrafts';
import { formatCount, formatList } from '../../../utils/format';
import { STOP_FORMS } from './stopForms';

const MAX_NAMED_STOP_COUNT = 2;

function describeStops(verb, stops) {
  if (stops.length === 0) return null;
  if (stops.length > MAX_NAMED_STOP_COUNT) return `${verb} ${formatCount(stops.length, 'stop')}`;
  return `${verb} ${formatList(stops.map((stop) => stop.siteName))}`;
}

function ChangeNotice() {
  const { changes, acknowledgeChanges } = useRunSheetChanges();
  const phrases = [
    describeStops('removed', changes.removed),
    describeStops('changed', changes.changed),
    describeStops('added', changes.added),
    changes.isReordered && 'reordered your stops',
  ].filter(Boolean);
  if (phrases.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="playlist-edit"
      message={`The office ${formatList(phrases)}.`}
      action={{ label: 'Got it', onPress: acknowledgeChanges }}
    />
  );
}

function DraftNotices() {
  const navigation = useNavigation();
  return useStopDrafts().map(({ id, kind, stop }) => (
    <Banner
      key={id}
      icon="pencil-outline"
      message={`${STOP_FORMS[kind].title} for ${stop.siteName} is not finished.`}
      action={{
        label: 'Resume',
        onPress: () => navigation.navigate(STOP_FORMS[kind].screenName, { stopId: stop.id }),
      }}
    />
  ));
}

/** The office's changes to the run-sheet, and the driver's unfinished forms. */
export function RunSheetNotices() {
  return (
    <>
      <ChangeNotice />
      <DraftNotices />
    </>
  );
}

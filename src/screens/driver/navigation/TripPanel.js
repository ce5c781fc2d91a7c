import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Banner,
  Button,
  IconButton,
  Pill,
  Row,
  Text,
  useBottomInset,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useStyles } from '../../../context/ThemeContext';
import { getRemainingSeconds } from '../../../domain/navigation/path';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useFatigue } from '../../../hooks/useFatigue';
import { useStopActions } from '../../../hooks/useStopActions';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { formatDueTime } from '../../../utils/fatigueLabels';
import { formatMinutes, formatTime, joinDetails } from '../../../utils/format';
import { MINUTE_MS } from '../../../utils/time';
import { formatDistance } from './routeLabels';

function ArrivalEstimate({ path, alongM }) {
  const { timeZone } = useUser();
  const now = useNow();
  const fatigue = useFatigue();
  const minutesToGo = Math.ceil(getRemainingSeconds(path, alongM) / 60);
  const minutesUntilRest = fatigue?.activity ? fatigue.effectiveMinutesRemaining : null;
  const isRestDueFirst = minutesUntilRest !== null && minutesUntilRest < minutesToGo;

  return (
    <>
      <Row justify="space-between" wrap>
        <View accessible>
          <Text variant="figure">{formatTime(now + minutesToGo * MINUTE_MS, timeZone)}</Text>
          <Text color="secondary">
            {joinDetails(formatMinutes(minutesToGo), formatDistance(path.lengthM - alongM))}
          </Text>
        </View>
        {minutesUntilRest !== null && !isRestDueFirst ? (
          <Pill
            tone="primary"
            icon="timer-outline"
            label={`Rest in ${formatMinutes(minutesUntilRest)}`}
          />
        ) : null}
      </Row>
      {isRestDueFirst ? (
        <Banner
          tone="warning"
          icon="timer-alert-outline"
          message={
            minutesUntilRest > 0
              ? `Rest by ${formatDueTime(fatigue.restDueAt, now, timeZone)}, before you arrive`
              : 'Rest now, before you drive on'
          }
        />
      ) : null}
    </>
  );
}

function ArrivalActions({ stop }) {
  const navigation = useNavigation();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { markArrived } = useStopActions();
  const openStop = () => navigation.popTo('Stop', { stopId: stop.id });

  async function recordArrival() {
    await markArrived(stop);
    openStop();
  }

  return (
    <>
      <View>
        <Text variant="title" numberOfLines={2}>
          {stop.address}
        </Text>
        {stop.instructions ? (
          <Text color="secondary" numberOfLines={3}>
            {stop.instructions}
          </Text>
        ) : null}
      </View>
      {stop.status === 'pending' ? (
        <Button
          label="Arrived"
          icon="map-marker-check-outline"
          onPress={() => runWithErrorDialog('Arrival not saved', recordArrival)}
        />
      ) : (
        <Button label="Open stop" onPress={openStop} />
      )}
    </>
  );
}

export function TripPanel({ stop, path, progress, voice, onRecalculate, onShowSteps }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrow();
  const iconButtonProps = { variant: 'secondary', style: styles.iconButton };
  const buttonProps = { variant: 'secondary', size: isNarrow ? 'small' : 'large' };

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
      {progress.status === 'arrived' ? (
        <ArrivalActions stop={stop} />
      ) : (
        <ArrivalEstimate path={path} alongM={progress.alongM} />
      )}
      <Row gap={isNarrow ? 'xs' : 'sm'} align="stretch">
        <IconButton
          {...iconButtonProps}
          icon={voice.isMuted ? 'volume-off' : 'volume-high'}
          label={voice.isMuted ? 'Unmute' : 'Mute'}
          onPress={voice.toggleMute}
        />
        <IconButton
          {...iconButtonProps}
          icon="format-list-numbered"
          label="Steps"
          onPress={onShowSteps}
        />
        <Button {...buttonProps} label="Recalculate" onPress={onRecalculate} style={styles.fill} />
        <Button {...buttonProps} label="End" onPress={() => navigation.goBack()} />
      </Row>
    </View>
  );
}

const createStyles = (colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  iconButton: { width: sizes.input, height: 'auto' },
  fill: { flex: 1 },
});

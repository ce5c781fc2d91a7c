import { useState } from 'react';
import {
  Icon,
  Row,
  Text,
  Touchable,
  useConfirm,
  useIsNarrow,
  usePressAction,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useStyles } from '../../../context/ThemeContext';
import { ACTIVITIES } from '../../../domain/diary/entryForm';
import { useActivityActions, useOpenEntry } from '../../../hooks/useDiaryActions';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { radii, spacing } from '../../../theme/tokens';
import { ACTIVITY_ICONS, ACTIVITY_LABELS } from '../../../utils/diaryLabels';
import { formatMinutes, formatTime } from '../../../utils/format';
import { OdometerSheet } from './OdometerSheet';

function ActivityButton({ activity, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { handlePress } = usePressAction(onPress);
  const isNarrow = useIsNarrow();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={ACTIVITY_LABELS[activity]}
      isSelected={isSelected}
      onPress={handlePress}
      style={[styles.button, isNarrow && styles.stacked, isSelected && styles.selected]}
    >
      <Icon name={ACTIVITY_ICONS[activity]} size={22} color={color} />
      <Text variant="button" color={color}>
        {ACTIVITY_LABELS[activity]}
      </Text>
    </Touchable>
  );
}

export function ActivityButtons() {
  const { timeZone } = useUser();
  const openEntry = useOpenEntry();
  const { changeActivity, findNearRestThreshold } = useActivityActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [odometerRequest, setOdometerRequest] = useState(null);

  function confirmEndOfRest() {
    const threshold = findNearRestThreshold();
    if (!threshold) return true;
    const { minutesRemaining, restMinutes, reachedAt } = threshold;
    return confirm({
      icon: ACTIVITY_ICONS.rest,
      tone: 'danger',
      title: `Rest ${formatMinutes(minutesRemaining)} more?`,
      message: `This rest counts as ${formatMinutes(restMinutes)} at ${formatTime(reachedAt, timeZone)}. If you end it now, it falls short.`,
      confirmLabel: 'End rest anyway',
      cancelLabel: 'Keep resting',
    });
  }

  async function handlePress(activity) {
    const previousActivity = openEntry?.activity;
    if (activity === previousActivity) return;
    if (previousActivity === 'rest' && !(await confirmEndOfRest())) return;
    await runWithErrorDialog('Could not save this change', async () => {
      const { entryId, vehicle } = await changeActivity(activity);
      if (vehicle && previousActivity === 'drive')
        setOdometerRequest({ entryId, vehicle, activity });
    });
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        {ACTIVITIES.map((activity) => (
          <ActivityButton
            key={activity}
            activity={activity}
            isSelected={activity === openEntry?.activity}
            onPress={() => handlePress(activity)}
          />
        ))}
      </Row>
      {odometerRequest ? (
        <OdometerSheet {...odometerRequest} onClose={() => setOdometerRequest(null)} />
      ) : null}
    </>
  );
}

const createStyles = (colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: 64,
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
  stacked: { flexDirection: 'column' },
  selected: { backgroundColor: colors.primaryFill },
});

import { Icon, Row, Text, Touchable, useIsNarrow, usePressAction } from '../../../components/ui';
import { useStyles } from '../../../context/ThemeContext';
import { ACTIVITIES } from '../../../domain/diary/entryForm';
import { radii, spacing } from '../../../theme/tokens';
import { ACTIVITY_ICONS, ACTIVITY_LABELS } from '../../../utils/diaryLabels';
import { useActivityChoice } from './useActivityChoice';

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
  const { currentActivity, selectActivity, odometerSheet } = useActivityChoice();
  return (
    <>
      <Row gap="sm" align="stretch">
        {ACTIVITIES.map((activity) => (
          <ActivityButton
            key={activity}
            activity={activity}
            isSelected={activity === currentActivity}
            onPress={() => selectActivity(activity)}
          />
        ))}
      </Row>
      {odometerSheet}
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

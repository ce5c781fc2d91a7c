import { Banner } from '../../../components/ui';
import { ACTIVITY_ICONS } from '../../../utils/diaryLabels';
import { useActivityChoice } from '../diary/useActivityChoice';

/** Offers Work at a stop. An arrival never changes the diary itself, which is the driver's record. */
export function StillDrivingNotice() {
  const { currentActivity, selectActivity, odometerSheet } = useActivityChoice();
  return (
    <>
      {currentActivity === 'drive' ? (
        <Banner
          icon={ACTIVITY_ICONS.drive}
          message="Your diary still shows Drive."
          action={{ label: 'Start Work', onPress: () => selectActivity('work') }}
        />
      ) : null}
      {odometerSheet}
    </>
  );
}

import { useFatigue } from '../../../hooks/useFatigue';
import { ActivityButtons } from '../diary/ActivityButtons';
import { CountdownCard } from './CountdownCard';
import { UnchangedDiaryNotice, UnknownHistoryNotice } from './FatigueNotices';

/** Takes children, so that the evaluation of each minute does not re-render them. */
function WhileWorking({ children }) {
  const fatigue = useFatigue();
  return fatigue?.isWorking ? children : null;
}

/** The countdown and the activity buttons, for a driver who is on shift or at work. */
export function DutyPanel({ isOnShift }) {
  const panel = (
    <>
      <CountdownCard isOnShift={isOnShift} />
      <ActivityButtons />
      <UnchangedDiaryNotice isOnShift={isOnShift} />
      <UnknownHistoryNotice />
    </>
  );
  return isOnShift ? panel : <WhileWorking>{panel}</WhileWorking>;
}

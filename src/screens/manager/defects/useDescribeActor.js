import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatRecentTime, joinDetails } from '../../../utils/format';

/** Returns a function that gives who did a defect event and when: "Mia Nguyen · 5:19 am". */
export function useDescribeActor() {
  const { timeZone } = useUser();
  const now = useNow();
  return ({ actorName, occurredAt }) =>
    joinDetails(actorName, formatRecentTime(occurredAt, now, timeZone));
}

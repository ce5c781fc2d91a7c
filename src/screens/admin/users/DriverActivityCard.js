import { ListCard, ListRow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import {
  formatAge,
  formatCount,
  formatDateTime,
  formatRecentTime,
  formatRelativeTime,
  joinDetails,
} from '../../../utils/format';
import { toEpochMs } from '../../../utils/time';

/** Shows what a driver may still have under way: unsent records and shifts. */
export function DriverActivityCard({ user: { lastSyncedAt, shifts, shiftCount } }) {
  const { timeZone } = useUser();
  const now = useNow();
  const unlistedCount = shiftCount - shifts.length;

  return (
    <ListCard>
      <ListRow
        icon="cellphone-arrow-down"
        title={
          lastSyncedAt
            ? `Phone last synced ${formatAge(now - toEpochMs(lastSyncedAt))}`
            : 'Phone has never synced'
        }
        subtitle={lastSyncedAt && formatDateTime(lastSyncedAt, timeZone)}
      />
      {shifts.map(({ id, status, startsAt, regos }) =>
        status === 'active' ? (
          <ListRow
            key={id}
            icon="steering"
            tone="warning"
            title={`On shift since ${formatRecentTime(startsAt, now, timeZone)}`}
            subtitle={joinDetails(...regos)}
          />
        ) : (
          <ListRow
            key={id}
            icon="calendar-blank-outline"
            title={formatRelativeTime(startsAt, now, timeZone)}
            subtitle={joinDetails('Planned', ...regos)}
          />
        ),
      )}
      {unlistedCount > 0 ? (
        <ListRow icon="calendar-multiple" title={formatCount(unlistedCount, 'later shift')} />
      ) : null}
      {shiftCount === 0 ? (
        <ListRow icon="calendar-blank-outline" tone="neutral" title="No active or planned shifts" />
      ) : null}
    </ListCard>
  );
}

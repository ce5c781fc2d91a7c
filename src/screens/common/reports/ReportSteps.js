import { ListCard, ListRow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatRelativeTime, joinDetails } from '../../../utils/format';

function Step({ title, completedAt, actorName, note, pendingIcon, pendingText }) {
  const { timeZone } = useUser();
  const now = useNow();
  if (!completedAt) {
    return <ListRow icon={pendingIcon} tone="neutral" title={title} subtitle={pendingText} />;
  }
  const details = joinDetails(actorName, formatRelativeTime(completedAt, now, timeZone));
  const subtitle = note ? `${details}\n${note}` : details;
  return <ListRow icon="check" tone="success" title={title} subtitle={subtitle} />;
}

export function ReportSteps({ report }) {
  return (
    <ListCard>
      <Step title="Received" completedAt={report.receivedAt} actorName={report.driver.name} />
      <Step
        title="Reviewed"
        completedAt={report.reviewedAt}
        actorName={report.reviewedByName}
        note={report.reviewNote}
        pendingIcon="eye-outline"
        pendingText="Waiting for a manager"
      />
      <Step
        title="Closed"
        completedAt={report.closedAt}
        actorName={report.closedByName}
        note={report.closeNote}
        pendingIcon="archive-outline"
        pendingText="Once nothing is left to do"
      />
    </ListCard>
  );
}

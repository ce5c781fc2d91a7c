import { SignatureImage } from '../../../components/signature';
import { ListCard, ListRow, Pill } from '../../../components/ui';
import { getSignOffEvents } from '../../../domain/defectHistory';
import { DEFECT_EVENT_BADGES } from './defectLabels';
import { useDescribeActor } from './useDescribeActor';

const SIGNATURE_HEIGHT = 32;

function SignedStep({ event }) {
  const describeActor = useDescribeActor();
  return (
    <ListRow
      icon="check"
      tone="success"
      title={DEFECT_EVENT_BADGES[event.kind].label}
      subtitle={describeActor(event)}
      trailing={
        event.signature ? (
          <SignatureImage
            signature={event.signature}
            height={SIGNATURE_HEIGHT}
            label={`Signature of ${event.actorName}`}
          />
        ) : null
      }
    />
  );
}

function PendingStep({ kind, subtitle, isNext }) {
  const { icon, label } = DEFECT_EVENT_BADGES[kind];
  return (
    <ListRow
      icon={icon}
      tone={isNext ? 'primary' : 'neutral'}
      title={label}
      subtitle={subtitle}
      trailing={isNext ? <Pill label="Next" tone="primary" /> : null}
    />
  );
}

export function SignOffSteps({ defect }) {
  const { report, repair, confirmation } = getSignOffEvents(defect);
  return (
    <ListCard>
      <SignedStep event={report} />
      {repair ? (
        <SignedStep event={repair} />
      ) : (
        <PendingStep kind="repaired" subtitle="Waiting for repair and signature" isNext />
      )}
      {confirmation ? (
        <SignedStep event={confirmation} />
      ) : (
        <PendingStep
          kind="confirmed"
          subtitle="By the next driver, at pre-trip"
          isNext={Boolean(repair)}
        />
      )}
    </ListCard>
  );
}

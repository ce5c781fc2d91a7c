import { ListCard, ListRow } from '../../../components/ui';
import { getProgress } from '../../../domain/inspectionDraft';
import { useInspectionDraft } from '../../../hooks/useInspectionDraft';
import { joinDetails } from '../../../utils/format';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';
import { useResumeDraft } from './useOpenInspection';

export function DraftCard() {
  const [draft] = useInspectionDraft();
  const resumeDraft = useResumeDraft();
  if (!draft) return null;
  const section = draft.sections[draft.activeIndex];
  const { answeredCount, totalCount } = getProgress(section);
  return (
    <ListCard>
      <ListRow
        icon="clipboard-edit-outline"
        tone="warning"
        title={`Resume ${INSPECTION_KIND_LABELS[draft.kind].toLowerCase()}`}
        subtitle={joinDetails(section.vehicle.rego, `${answeredCount} of ${totalCount} checked`)}
        onPress={resumeDraft}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/ui';
import { isDraftFor, isDraftStale, restartDraft } from '../../../domain/inspectionDraft';
import { getInspectionTarget } from '../../../domain/shift';
import { useClock } from '../../../hooks/useClock';
import { useDraftAccess } from '../../../hooks/useInspectionDraft';
import { formatList } from '../../../utils/format';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';

/** Returns a function that restarts a stale draft, tells the driver, and resolves to whether it did. */
export function useRestartStaleDraft() {
  const clock = useClock();
  const confirm = useConfirm();
  const { getDraft, setDraft } = useDraftAccess();

  return async () => {
    if (!isDraftStale(getDraft(), clock.now())) return false;
    await confirm({
      icon: 'history',
      tone: 'warning',
      title: 'Walk around again',
      message:
        'You started this over 3 hours ago, so each item needs a fresh look. Your defects and photos are kept.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
    await setDraft((current) => restartDraft(current, clock.now()));
    return true;
  };
}

export function useResumeDraft() {
  const navigation = useNavigation();
  const restartStaleDraft = useRestartStaleDraft();
  return async () => {
    await restartStaleDraft();
    navigation.navigate('WalkAround');
  };
}

/** Returns a function that opens an inspection of a kind: its draft if there is one, or a new one. */
export function useOpenInspection({ overview, assignment }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const resumeDraft = useResumeDraft();
  const { getDraft } = useDraftAccess();

  function confirmReplacingDraft(draft) {
    const kindLabel = INSPECTION_KIND_LABELS[draft.kind].toLowerCase();
    const regos = formatList(draft.sections.map((section) => section.vehicle.rego));
    return confirm({
      icon: 'clipboard-alert-outline',
      tone: 'warning',
      title: `Replace your unfinished ${kindLabel}?`,
      message: `Your answers and photos for ${regos} have not been signed, and will be lost.`,
      confirmLabel: 'Replace it',
      cancelLabel: 'Keep it',
    });
  }

  return async (kind) => {
    const draft = getDraft();
    const target = getInspectionTarget({ overview, assignment, kind });
    if (draft && isDraftFor(draft, { kind, ...target })) return resumeDraft();
    if (draft && !(await confirmReplacingDraft(draft))) return;
    navigation.navigate(target.vehicles.length > 0 ? 'InspectionSetup' : 'ChooseVehicles', {
      kind,
    });
  };
}

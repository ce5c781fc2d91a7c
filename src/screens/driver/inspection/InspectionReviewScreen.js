import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { z } from 'zod';
import { PhotoThumbnail } from '../../../components/photos';
import { SignaturePad } from '../../../components/signature';
import {
  Banner,
  Button,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Pill,
  Plate,
  Screen,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { countResults, getSectionResult, listFaults } from '../../../domain/inspectionDraft';
import { signatureSchema } from '../../../domain/validation';
import { useNow } from '../../../hooks/useClock';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import {
  OPEN_FAULT_NAME,
  useInspectionActions,
  useInspectionDraft,
} from '../../../hooks/useInspectionDraft';
import { useSetLocalValue } from '../../../hooks/useLocalValue';
import {
  formatDateTime,
  formatDuration,
  formatExcerpt,
  formatKm,
  formatList,
  joinDetails,
} from '../../../utils/format';
import {
  getChecklistItemIcon,
  INSPECTION_DECLARATIONS,
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_BADGES,
  VEHICLE_TYPE_LABELS,
} from '../../../utils/labels';
import { useRestartStaleDraft } from './useOpenInspection';

const reviewSchema = z.object({ signature: signatureSchema });

function getSectionBadge(section) {
  const result = getSectionResult(section);
  const badge = INSPECTION_RESULT_BADGES[result];
  const faultCount = listFaults(section).filter((fault) => fault.severity === result).length;
  return result === 'clear' ? badge : { ...badge, label: `${faultCount} ${result}` };
}

function renderSectionRows(section, { onEdit, onEditFault }) {
  const skippedCount = countResults(section, 'na');
  return [
    <ListRow
      key={section.inspectionId}
      leading={<Plate rego={section.vehicle.rego} />}
      title={VEHICLE_TYPE_LABELS[section.vehicle.type]}
      subtitle={joinDetails(
        `${countResults(section, 'pass')} passed`,
        skippedCount > 0 && `${skippedCount} N/A`,
      )}
      trailing={<Pill {...getSectionBadge(section)} />}
      onPress={onEdit}
    />,
    ...listFaults(section).map((fault) => (
      <ListRow
        key={`${section.inspectionId}/${fault.key}`}
        leading={
          fault.photos.length > 0 ? (
            <PhotoThumbnail photo={fault.photos[0]} size={42} />
          ) : (
            <IconTile icon={getChecklistItemIcon(fault.code)} tone="danger" />
          )
        }
        aria-label={`Edit ${fault.label}: ${formatExcerpt(fault.note)}`}
        title={fault.label}
        subtitle={formatExcerpt(fault.note)}
        accessory={
          <Text variant="bodyStrong" color="primary">
            Edit
          </Text>
        }
        onPress={() => onEditFault(fault)}
      />
    )),
  ];
}

function InspectionReview({ draft, setDraft }) {
  const navigation = useNavigation();
  const { name, timeZone } = useUser();
  const { haptics } = useDevice();
  const now = useNow();
  const scrollRef = useRef(null);
  const { signDraft } = useInspectionActions();
  const setOpenFault = useSetLocalValue(OPEN_FAULT_NAME);
  const restartStaleDraft = useRestartStaleDraft();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { errors, validate } = useDraftValidation(reviewSchema, draft);
  const majorDefectRegos = draft.sections
    .filter((section) => getSectionResult(section) === 'major')
    .map((section) => section.vehicle.rego);

  function editSection(activeIndex) {
    setDraft((current) => ({ ...current, activeIndex }));
    navigation.goBack();
  }

  function editFault(sectionIndex, { code, defectId, severity, note, photos }) {
    editSection(sectionIndex);
    return setOpenFault({ sectionIndex, code, defectId, severity, note, photos });
  }

  async function handleSign() {
    if (!validate()) return scrollRef.current.scrollToEnd();
    if (await restartStaleDraft()) return navigation.goBack();
    if (!(await runWithErrorDialog('Inspection not saved', () => signDraft(draft)))) return;
    if (majorDefectRegos.length > 0) haptics.warning();
    else haptics.success();
    navigation.popToTop();
    navigation.navigate('InspectionResult', { walkAroundId: draft.id });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title="Review and sign"
          subtitle={joinDetails(
            INSPECTION_KIND_LABELS[draft.kind],
            draft.odometerKm !== null && formatKm(draft.odometerKm),
            formatDuration(Math.max(0, now - draft.startedAt)),
          )}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label="Sign and submit" icon="draw" onPress={handleSign} />}
    >
      <ListCard>
        {draft.sections.flatMap((section, index) =>
          renderSectionRows(section, {
            onEdit: () => editSection(index),
            onEditFault: (fault) => editFault(index, fault),
          }),
        )}
      </ListCard>
      {majorDefectRegos.length > 0 ? (
        <Banner
          tone="danger"
          icon="alert-octagon-outline"
          message={`Signing takes ${formatList(majorDefectRegos)} out of service and alerts your managers.`}
        />
      ) : null}
      <Text>{INSPECTION_DECLARATIONS[draft.kind]}</Text>
      <SignaturePad
        value={draft.signature}
        onChange={(signature) => setDraft((current) => ({ ...current, signature }))}
        caption={joinDetails(name, formatDateTime(now, timeZone))}
        error={errors.signature}
      />
    </Screen>
  );
}

export function InspectionReviewScreen() {
  const [draft, setDraft] = useInspectionDraft();
  return draft ? <InspectionReview draft={draft} setDraft={setDraft} /> : null;
}

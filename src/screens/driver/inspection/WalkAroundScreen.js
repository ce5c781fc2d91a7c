import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Card,
  Header,
  Pill,
  Screen,
  useConfirm,
  useIsNarrow,
} from '../../../components/ui';
import { VehicleDiagram } from '../../../components/vehicle';
import { findNextItem, getProgress, isEveryItemSkipped } from '../../../domain/inspectionDraft';
import {
  useHasDraftWriteFailed,
  useInspectionActions,
  useInspectionDraft,
} from '../../../hooks/useInspectionDraft';
import { sizes, spacing } from '../../../theme/tokens';
import { formatCount, joinDetails } from '../../../utils/format';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';
import { ChecklistItemCard } from './ChecklistItemCard';
import { FaultSheet } from './FaultSheet';
import { KnownDefects } from './KnownDefects';
import { useAnswerActions } from './useAnswerActions';
import { useItemScroll } from './useItemScroll';

// On a shorter phone the diagram scrolls away, to leave room for the questions.
const MIN_PINNED_DIAGRAM_WINDOW_HEIGHT = 740;

const DiscardDraftButton = memo(function DiscardDraftButton() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { discardDraft } = useInspectionActions();

  async function handlePress() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Discard this inspection?',
      message: 'Your answers and photos will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    await discardDraft();
  }

  return <Button label="Discard inspection" variant="text" onPress={handlePress} />;
});

function DraftStatusPill() {
  const isNarrow = useIsNarrow();
  const hasWriteFailed = useHasDraftWriteFailed();
  if (hasWriteFailed) return <Pill label="Not saved" tone="danger" />;
  return isNarrow ? null : <Pill label="Draft saved" />;
}

function VehicleChecklist({ draft, onSelectVehicle }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { height, fontScale } = useWindowDimensions();
  const { activeIndex, sections } = draft;
  const section = sections[activeIndex];
  const nextSection = sections[activeIndex + 1];
  const currentCode = findNextItem(section)?.code;
  const { answeredCount, totalCount } = getProgress(section);
  const { answerItem, repeatDefect, reviewRepair } = useAnswerActions(activeIndex);
  const { scrollRef, recordOffset, scrollToItem } = useItemScroll(currentCode);
  const [vehicleTypes] = useState(() => sections.map(({ vehicle }) => vehicle.type));
  const isRepairUnanswered = section.repairs.some(({ id }) => !section.repairReviews[id]);
  const isDiagramPinned = height / fontScale >= MIN_PINNED_DIAGRAM_WINDOW_HEIGHT;

  function showFirstUnanswered() {
    if (isRepairUnanswered) scrollRef.current.scrollTo({ y: 0 });
    else scrollToItem(currentCode);
  }

  async function handleContinue() {
    if (isEveryItemSkipped(section)) {
      await confirm({
        icon: 'clipboard-alert-outline',
        tone: 'warning',
        title: 'Every item is N/A',
        message: `Check ${section.vehicle.rego} and mark what applies as Pass or Defect.`,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    } else if (nextSection) {
      await onSelectVehicle(activeIndex + 1);
    } else {
      navigation.navigate('InspectionReview');
    }
  }

  const diagram = (
    <Card style={styles.diagramCard}>
      <VehicleDiagram
        types={vehicleTypes}
        activeIndex={activeIndex}
        markers={section.checklist.items.map(({ code, label }) => ({
          code,
          label,
          state: section.answers[code]?.result ?? (code === currentCode ? 'current' : 'unanswered'),
        }))}
        onMarkerPress={scrollToItem}
      />
    </Card>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <Header
            title={INSPECTION_KIND_LABELS[draft.kind]}
            subtitle={joinDetails(
              section.vehicle.rego,
              `${answeredCount} of ${totalCount} checked`,
            )}
            progress={answeredCount / totalCount}
            trailing={<DraftStatusPill />}
            onBack={activeIndex > 0 ? () => onSelectVehicle(activeIndex - 1) : navigation.goBack}
          />
          {isDiagramPinned ? <View style={styles.pinnedDiagram}>{diagram}</View> : null}
        </>
      }
      footer={
        answeredCount < totalCount ? (
          <Button
            label={`${formatCount(totalCount - answeredCount, 'item')} to go`}
            variant="muted"
            onPress={showFirstUnanswered}
          />
        ) : (
          <Button
            label={nextSection ? `Next: trailer ${nextSection.vehicle.rego}` : 'Review and sign'}
            onPress={handleContinue}
          />
        )
      }
    >
      {isDiagramPinned ? null : diagram}
      <KnownDefects section={section} onRepeat={repeatDefect} onReview={reviewRepair} />
      {section.checklist.items.map((item) => (
        <ChecklistItemCard
          key={item.code}
          item={item}
          answer={section.answers[item.code]}
          hasKnownDefect={section.knownDefects.some(({ itemCode }) => itemCode === item.code)}
          isCurrent={item.code === currentCode && !isRepairUnanswered}
          onAnswer={answerItem}
          onMeasure={recordOffset}
        />
      ))}
      <DiscardDraftButton />
      <FaultSheet />
    </Screen>
  );
}

export function WalkAroundScreen() {
  const [draft, setDraft] = useInspectionDraft();
  // The draft is removed on signing, while this screen is still in the stack.
  if (!draft) return null;
  return (
    <VehicleChecklist
      key={`${draft.id}/${draft.activeIndex}`}
      draft={draft}
      onSelectVehicle={(activeIndex) => setDraft((current) => ({ ...current, activeIndex }))}
    />
  );
}

const styles = StyleSheet.create({
  diagramCard: { paddingVertical: spacing.sm },
  pinnedDiagram: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});

import { memo } from 'react';
import { Card, ListRow, Pill, SegmentedChoice, Stack } from '../../../components/ui';
import { formatCount, formatExcerpt, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, getChecklistItemIcon } from '../../../utils/labels';

const RESULT_OPTIONS = [
  { value: 'pass', label: 'Pass', icon: 'check', tone: 'success' },
  { value: 'defect', label: 'Defect', icon: 'alert-outline', tone: 'danger' },
  { value: 'na', label: 'N/A', tone: 'neutral' },
];

const RESULT_TONES = { pass: 'success', defect: 'danger', na: 'neutral' };

// Apart from the card, so that moving the highlight to the next item does not re-render its content.
const ItemQuestion = memo(function ItemQuestion({ item, answer, hasKnownDefect, onAnswer }) {
  const isDefect = answer?.result === 'defect';
  const knownDefectPill = hasKnownDefect ? <Pill label="Known defect" tone="warning" /> : null;
  return (
    <Stack>
      <ListRow
        isPadded={false}
        icon={getChecklistItemIcon(item.code)}
        tone={RESULT_TONES[answer?.result]}
        title={item.label}
        subtitle={
          isDefect
            ? joinDetails(formatExcerpt(answer.note), formatCount(answer.photos.length, 'photo'))
            : item.guidance
        }
        trailing={
          isDefect ? <Pill {...DEFECT_SEVERITY_BADGES[answer.severity]} /> : knownDefectPill
        }
      />
      <SegmentedChoice
        label={item.label}
        options={RESULT_OPTIONS}
        value={answer?.result}
        onChange={(result) => onAnswer({ code: item.code, result, answer })}
      />
    </Stack>
  );
});

/** Memoised so that an answer re-renders only the rows that it changes. */
export const ChecklistItemCard = memo(function ChecklistItemCard({
  isCurrent,
  onMeasure,
  ...questionProps
}) {
  return (
    <Card
      isHighlighted={isCurrent}
      onLayout={(event) => onMeasure(questionProps.item.code, event.nativeEvent.layout.y)}
    >
      <ItemQuestion {...questionProps} />
    </Card>
  );
});

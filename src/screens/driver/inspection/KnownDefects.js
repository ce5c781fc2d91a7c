import {
  Button,
  Card,
  ListCard,
  ListRow,
  Pill,
  Section,
  SegmentedChoice,
  Stack,
} from '../../../components/ui';
import { formatDate, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, getChecklistItemIcon } from '../../../utils/labels';

const REVIEW_OPTIONS = [
  { value: 'confirmed', label: 'Fixed', icon: 'check', tone: 'success' },
  { value: 'disputed', label: 'Not fixed', icon: 'alert-outline', tone: 'danger' },
];

function describeRepair({ note, repairWork, status }) {
  const outcome = status === 'repaired' ? 'Repaired' : 'No repair needed';
  return `Reported: ${note}\n${repairWork ? `${outcome}: ${repairWork}` : outcome}`;
}

/** The defects and repairs that the vehicle already had, shown ahead of its checklist. */
export function KnownDefects({ section, onRepeat, onReview }) {
  const { answers, checklist, knownDefects, repairReviews, repairs } = section;

  function renderAction(defect) {
    const isOnChecklist = checklist.items.some((item) => item.code === defect.itemCode);
    if (!isOnChecklist) return <Pill {...DEFECT_SEVERITY_BADGES[defect.severity]} />;
    if (answers[defect.itemCode]?.result === 'defect') return <Pill label="Noted" icon="check" />;
    return (
      <Button
        label="Still there"
        variant="secondary"
        size="small"
        onPress={() => onRepeat(defect)}
      />
    );
  }

  return (
    <>
      {repairs.length > 0 ? (
        <Section title="Check these repairs" isCompact>
          {repairs.map((repair) => (
            <Card key={repair.id} isHighlighted={!repairReviews[repair.id]}>
              <Stack>
                <ListRow
                  isPadded={false}
                  icon="wrench-outline"
                  title={repair.itemLabel}
                  subtitle={describeRepair(repair)}
                />
                <SegmentedChoice
                  label={`${repair.itemLabel} repair`}
                  options={REVIEW_OPTIONS}
                  value={repairReviews[repair.id]?.outcome}
                  onChange={(outcome) => onReview(repair, outcome)}
                />
              </Stack>
            </Card>
          ))}
        </Section>
      ) : null}
      {knownDefects.length > 0 ? (
        <Section title="Known defects" isCompact>
          <ListCard>
            {knownDefects.map((defect) => (
              <ListRow
                key={defect.id}
                icon={getChecklistItemIcon(defect.itemCode)}
                tone={DEFECT_SEVERITY_BADGES[defect.severity].tone}
                title={joinDetails(defect.itemLabel, DEFECT_SEVERITY_BADGES[defect.severity].label)}
                subtitle={joinDetails(
                  defect.note,
                  defect.deferredUntil && `Repair by ${formatDate(defect.deferredUntil)}`,
                )}
                trailing={renderAction(defect)}
              />
            ))}
          </ListCard>
        </Section>
      ) : null}
      {repairs.length + knownDefects.length > 0 ? <Section title="Checklist" isCompact /> : null}
    </>
  );
}

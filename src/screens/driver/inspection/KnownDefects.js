import { memo } from 'react';
import {
  Button,
  Card,
  ListRow,
  Pill,
  Section,
  SegmentedChoice,
  Stack,
} from '../../../components/ui';
import { formatDate, formatExcerpt, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, getChecklistItemIcon } from '../../../utils/labels';

const REVIEW_OPTIONS = [
  { value: 'confirmed', label: 'Fixed', icon: 'check', tone: 'success' },
  { value: 'disputed', label: 'Not fixed', icon: 'alert-outline', tone: 'danger' },
];

function describeRepair({ note, repairWork, status }) {
  const outcome = status === 'repaired' ? 'Repaired' : 'No repair needed';
  return `Reported: ${note}\n${repairWork ? `${outcome}: ${repairWork}` : outcome}`;
}

function isDefectNoted(section, { itemCode }) {
  return section.answers[itemCode]?.result === 'defect';
}

function KnownDefectCard({ section, defect, onRepeat }) {
  const { itemCode, itemLabel, note, deferredUntil, severity } = defect;
  const badge = DEFECT_SEVERITY_BADGES[severity];
  const isNoted = isDefectNoted(section, defect);
  const isOnChecklist = section.checklist.items.some((item) => item.code === itemCode);
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon={getChecklistItemIcon(itemCode)}
          tone={badge.tone}
          title={joinDetails(itemLabel, badge.label)}
          subtitle={joinDetails(
            formatExcerpt(note),
            deferredUntil && `Repair by ${formatDate(deferredUntil)}`,
          )}
          trailing={isNoted ? <Pill label="Noted" icon="check" /> : null}
        />
        {isOnChecklist && !isNoted ? (
          <Button
            label="Still there"
            variant="secondary"
            size="small"
            onPress={() => onRepeat(defect)}
          />
        ) : null}
      </Stack>
    </Card>
  );
}

// Within one vehicle's checklist, the handlers and the rest of the section are constant.
function areSectionsShownAlike({ section: previous }, { section: next }) {
  return (
    previous.repairReviews === next.repairReviews &&
    next.knownDefects.every((each) => isDefectNoted(previous, each) === isDefectNoted(next, each))
  );
}

/** The defects and repairs that the vehicle already had, shown ahead of its checklist. */
export const KnownDefects = memo(function KnownDefects({ section, onRepeat, onReview }) {
  const { knownDefects, repairReviews, repairs } = section;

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
                  onChange={(outcome) =>
                    onReview({
                      defectId: repair.id,
                      outcome,
                      previousReview: repairReviews[repair.id],
                    })
                  }
                />
              </Stack>
            </Card>
          ))}
        </Section>
      ) : null}
      {knownDefects.length > 0 ? (
        <Section title="Known defects" isCompact>
          {knownDefects.map((defect) => (
            <KnownDefectCard
              key={defect.id}
              section={section}
              defect={defect}
              onRepeat={onRepeat}
            />
          ))}
        </Section>
      ) : null}
      {repairs.length + knownDefects.length > 0 ? <Section title="Checklist" isCompact /> : null}
    </>
  );
}, areSectionsShownAlike);

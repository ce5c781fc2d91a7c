import { TIMELINE_LANES } from '../../domain/diaryDay';
import { ACTIVITY_LABELS, GAP_LABELS } from '../../utils/diaryLabels';
import { Row } from '../ui';
import { LegendLabel } from './LegendLabel';

/** The key to compact timelines, which have no lane names. */
export function DiaryLegend() {
  return (
    <Row wrap>
      {TIMELINE_LANES.map((kind) => (
        <LegendLabel key={kind} kind={kind} label={ACTIVITY_LABELS[kind]} />
      ))}
      <LegendLabel kind="unrecorded" label={GAP_LABELS.unrecorded} />
    </Row>
  );
}

export const INSPECTIONS_MESSAGES = {
  pre_trip_missing: 'The office has no signed pre-trip for this shift.',
  pre_trip_has_major_defect: 'The pre-trip for this shift has a major defect.',
  checklist_mismatch: 'The office could not match this record to its checklist.',
  combination_invalid: 'A shift needs one truck, with up to three trailers.',
  shift_not_started: 'The office has no start for this shift.',
  shift_not_active: 'This shift is no longer under way.',
};

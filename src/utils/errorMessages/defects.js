export const DEFECTS_MESSAGES = {
  alert_resolved: 'This alert has already been resolved.',
  defect_already_resolved: 'Someone else has already signed this defect off.',
  defect_changed: 'Not saved. Read the new report first.',
  defect_evidence_missing: 'A defect report needs a photo and a signature.',
  deferral_date_invalid: 'Choose a date after today.',
  major_defect_not_deferrable: 'This defect is now major, so it cannot be deferred.',
};

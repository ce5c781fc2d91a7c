export const REPORTS_MESSAGES = {
  report_status_conflict: 'Someone else has already updated this report. Your note was not saved.',
};

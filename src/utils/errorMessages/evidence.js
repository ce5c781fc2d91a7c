export const EVIDENCE_MESSAGES = {
  export_expired: 'This export has expired. Build it again.',
  export_not_ready: 'This export isn’t ready yet.',
  export_queue_full: 'Three exports are already waiting. Try again when one is ready.',
  export_range_in_future: 'The last day can’t be after today.',
  export_range_invalid: 'Choose between 1 and 366 days.',
};

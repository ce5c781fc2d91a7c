export const DIARY_MESSAGES = {
  diary_entry_changed: 'This entry was corrected on another phone first. Check it and try again.',
  diary_future_time: 'That time is in the future. The diary only holds what has happened.',
  diary_overlap: 'These times overlap another entry in your diary.',
  diary_range_invalid: 'Choose a period of up to 92 days.',
};

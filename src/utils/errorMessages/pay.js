export const PAY_MESSAGES = {
  pay_entry_open: 'The diary still has work running. Approve once the driver logs a rest.',
  pay_shift_open: 'A shift is still open. Approve once it is closed.',
  pay_rate_missing: 'No pay rate covers some of this work. An admin can add one.',
  pay_distance_unknown: 'The odometer readings do not give a distance. Enter it to get the pay.',
  pay_line_changed: 'The figures changed while you were looking. Check them, then approve again.',
  pay_nothing_pending: 'These days are already approved.',
  pay_day_empty: 'That day no longer has any work or shift.',
  pay_rate_date_taken: 'Another rate already starts on this day. Edit it, or choose another day.',
};

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  // Connection and phone
  network_unreachable: 'No signal. Check your connection and try again.',
  service_unavailable: 'Haulbook is not answering right now. Try again shortly.',
  internal_error: 'Haulbook had a problem with that. Try again shortly.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  storage_write_failed: 'This phone could not save that. Free up some space and try again.',
  keychain_unavailable: 'Unlock your phone and try again.',

  // Any request
  forbidden: 'Your role does not allow this.',
  not_found: 'The office no longer has this record.',
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Some of the details were not accepted. Check them and try again.',

  // Accounts
  wrong_credentials: 'Wrong credentials',
  account_disabled: 'Account disabled – contact your operator',
  one_time_password_expired: 'That one-time password has expired. Ask your operator to resend it.',
  password_change_required: 'Choose a new password first.',
  session_expired: 'You have been signed out. Sign in again.',
  token_invalid: 'You have been signed out. Sign in again.',
  wrong_current_password: 'That is not your current password.',

  // Sync
  id_conflict: 'The office already has a different version of this record.',
  photo_file_missing: 'This photo is no longer on the phone.',
  photo_hash_mismatch: 'This photo has changed since the record was signed.',
  photo_invalid: 'This photo could not be read.',

  // Shifts
  pre_trip_missing: 'The office has no signed pre-trip for this shift.',
  pre_trip_has_major_defect: 'The pre-trip for this shift has a major defect.',
};

/** Returns the words that a user sees for an error, or for anything else with a `code`. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? FALLBACK_MESSAGE;
}

export function isNetworkError(error) {
  return error?.code === 'network_unreachable';
}

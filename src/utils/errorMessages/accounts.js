export const ACCOUNTS_MESSAGES = {
  wrong_credentials: 'Wrong credentials',
  account_disabled: 'Account disabled – contact your operator',
  one_time_password_expired: 'That one-time password has expired. Ask your operator to resend it.',
  password_change_required: 'Choose a new password first.',
  session_expired: 'You have been signed out. Sign in again.',
  token_invalid: 'You have been signed out. Sign in again.',
  wrong_current_password: 'That is not your current password.',
};

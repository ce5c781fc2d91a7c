export const INTEGRATIONS_MESSAGES = {
  secret_required: 'Enter this for the new address',
  too_many_integrations: 'You have the most integrations allowed. Remove one first.',
  url_missing: 'There is no address to test. Edit the integration and add one.',
};

// The outcomes of calls between the server and another system, in either direction.
const CALL_FAILURE_MESSAGES = {
  address_not_allowed: 'The address must start with https:// and be on the public internet.',
  forbidden: 'It asked for something that you do not share with it.',
  remote_failed: 'The other system had an error of its own.',
  remote_invalid: 'The other system’s answer could not be read. Check the address.',
  remote_rate_limited: 'The other system asked Haulbook to slow down.',
  remote_redirected: 'The address redirects somewhere else. Enter the final address.',
  remote_refused: 'The other system refused the request. Check the address.',
  remote_timeout: 'The other system took too long to answer.',
  remote_unauthorized: 'The other system did not accept the secret or key. Enter it again.',
  remote_unreachable: 'The other system could not be reached. Check the address.',
  secret_unreadable: 'The saved secret or key can no longer be read. Enter it again.',
  too_many_records: 'The other system has more records than Haulbook can read at once.',
};

export function describeCallFailure(code, detail) {
  return CALL_FAILURE_MESSAGES[code] ?? detail;
}

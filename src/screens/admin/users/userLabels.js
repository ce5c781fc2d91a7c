const INVITATION_BADGES = {
  queued: { label: 'Sending', tone: 'primary' },
  sent: { label: 'Invited', tone: 'primary' },
  expired: { label: 'Invite expired', tone: 'warning' },
};

const MAIL_PROBLEM_BADGES = {
  delayed: { label: 'E-mail delayed', tone: 'warning' },
  address_refused: { label: 'E-mail refused', tone: 'danger' },
};

/** Returns the most urgent state of a user's login, or null when it simply works. */
export function getUserBadge({ status, invitation, mailProblem }) {
  if (status === 'deleted') return { label: 'Deleted', tone: 'neutral' };
  if (status === 'deactivated') return { label: 'Deactivated', tone: 'neutral' };
  if (mailProblem) return MAIL_PROBLEM_BADGES[mailProblem];
  return invitation ? INVITATION_BADGES[invitation.status] : null;
}

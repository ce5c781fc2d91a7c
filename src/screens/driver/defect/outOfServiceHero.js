import { formatList } from '../../../utils/format';

/** Returns the ResultHero props that follow the signing of a major defect. */
export function buildOutOfServiceHero(regos) {
  return {
    tone: 'danger',
    icon: 'alert-octagon',
    title: `Do not drive ${formatList(regos)}`,
    message: 'Out of service until the repair is done and a manager signs it off.',
  };
}

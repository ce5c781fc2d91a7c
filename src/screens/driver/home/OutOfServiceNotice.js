import { Banner } from '../../../components/ui';
import { isOutOfService } from '../../../domain/vehicle';
import { formatList } from '../../../utils/format';

export function OutOfServiceNotice({ vehicles }) {
  const regos = vehicles.filter(isOutOfService).map((vehicle) => vehicle.rego);
  if (regos.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-octagon-outline"
      message={`Do not drive ${formatList(regos)}: out of service. Stop somewhere safe and call the office.`}
    />
  );
}

import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isOutOfService } from '../../../domain/vehicle';
import { useCall } from '../../../hooks/useCall';
import { formatList } from '../../../utils/format';

export function OutOfServiceNotice({ vehicles }) {
  const { officePhone } = useUser();
  const call = useCall();
  const regos = vehicles.filter(isOutOfService).map((vehicle) => vehicle.rego);
  if (regos.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-octagon-outline"
      message={`Do not drive ${formatList(regos)}: out of service. Stop somewhere safe and call the office.`}
      action={officePhone ? { label: 'Call', onPress: () => call(officePhone) } : undefined}
    />
  );
}

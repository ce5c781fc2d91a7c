import { useDevice } from '../context/DeviceContext';

/** Returns a function that dials a number, or shows it on a device that cannot make calls. */
export function useCall() {
  const { telephone, toast } = useDevice();
  return (phoneNumber) =>
    telephone.call(phoneNumber).catch(() => toast.show(`Call ${phoneNumber}`));
}

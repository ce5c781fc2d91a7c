import { useUser } from '../context/AccountContext';
import { useCall } from '../hooks/useCall';
import { Button } from './ui';

/** Renders nothing when the operator has no office phone. */
export function CallOfficeButton(buttonProps) {
  const { officePhone } = useUser();
  const call = useCall();
  if (!officePhone) return null;
  return (
    <Button
      label="Call the office"
      icon="phone-outline"
      onPress={() => call(officePhone)}
      {...buttonProps}
    />
  );
}

import { Linking } from 'react-native';

export const telephone = {
  /** Opens the dialler. Rejects on a device that cannot make calls. */
  call: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
};

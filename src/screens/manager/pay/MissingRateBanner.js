import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';

/** firstDayKey is where a new rate starts unless the admin changes it. */
export function MissingRateBanner({ message, firstDayKey }) {
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  if (!isAdmin) return <Banner tone="warning" message={`${message} Ask an admin to add one.`} />;

  const openForm = () => navigation.navigate('PayRateForm', { effectiveFrom: firstDayKey });
  return (
    <Banner tone="warning" message={message} action={{ label: 'Add rate', onPress: openForm }} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useUser } from '../context/AccountContext';
import { joinDetails } from '../utils/format';
import { ROLE_LABELS } from '../utils/labels';
import { Avatar, ListCard, ListRow } from './ui';

export function AccountCard() {
  const navigation = useNavigation();
  const { name, operatorName, role } = useUser();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(ROLE_LABELS[role], operatorName)}
        onPress={() => navigation.navigate('Profile')}
      />
    </ListCard>
  );
}

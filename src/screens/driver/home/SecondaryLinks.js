import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/ui';

export function SecondaryLinks() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="car-wrench"
        title="Report a defect"
        onPress={() => navigation.navigate('ReportDefect')}
      />
      <ListRow
        icon="calendar-blank-outline"
        title="My roster"
        onPress={() => navigation.navigate('Roster')}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ActionTile, Row } from '../../../components/ui';

export function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon="clipboard-check-outline"
        label="Inspection"
        onPress={() => navigation.navigate('Inspect')}
      />
      <ActionTile icon="timer-outline" label="Diary" onPress={() => navigation.navigate('Diary')} />
      <ActionTile
        icon="car-wrench"
        label="Defect"
        onPress={() => navigation.navigate('ReportDefect')}
      />
      <ActionTile
        icon="calendar-blank-outline"
        label="Roster"
        onPress={() => navigation.navigate('Roster')}
      />
    </Row>
  );
}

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
        icon="map-marker-path"
        label="Run-sheet"
        onPress={() => navigation.navigate('RunSheet')}
      />
      <ActionTile
        icon="alert-outline"
        label="Report"
        onPress={() => navigation.navigate('ReportForm')}
      />
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import { PhotoStrip } from '../../../components/photos';
import { Button, Card, ListRow, Pill, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { DEFECT_SEVERITY_BADGES, getChecklistItemIcon } from '../../../utils/labels';

export function InspectionDefectCard({ item }) {
  const navigation = useNavigation();
  const { role } = useUser();
  const badge = DEFECT_SEVERITY_BADGES[item.severity];
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon={getChecklistItemIcon(item.code)}
          tone={badge.tone}
          title={`${item.label} defect`}
          trailing={<Pill {...badge} />}
        />
        <Text>{item.note}</Text>
        <PhotoStrip photos={item.photos} title={item.label} />
        {role === 'driver' ? null : (
          <Button
            label="Open defect"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Defect', { defectId: item.defectId })}
          />
        )}
      </Stack>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Row, Touchable } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

/** A record's photos; each opens the zoomable viewer. */
export function PhotoStrip({ photos, title, size }) {
  const navigation = useNavigation();
  if (photos.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Open photo ${index + 1}`}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index, title })}
        >
          <PhotoThumbnail photo={photo} label={`${title} photo`} size={size} />
        </Touchable>
      ))}
    </Row>
  );
}

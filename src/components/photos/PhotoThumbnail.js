import { Image, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { usePhotoUri } from '../../hooks/usePhotos';
import { radii, spacing } from '../../theme/tokens';
import { Icon, Skeleton, Text } from '../ui';

export const THUMBNAIL_SIZE = 96;
const MIN_CAPTIONED_SIZE = 72;

export function PhotoThumbnail({ photo, label = 'Photo', size = THUMBNAIL_SIZE }) {
  const styles = useStyles(createStyles);
  const { data: uri, error, isPending } = usePhotoUri(photo, 'thumbnail');
  const shape = { width: size, height: size, borderRadius: radii.tile };

  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible
        role="img"
        aria-label={label}
        resizeMethod="resize"
        style={shape}
      />
    );
  }
  if (isPending) return <Skeleton width={size} height={size} radius={radii.tile} />;

  const caption = error ? 'Not loaded' : 'Photo pending';
  return (
    <View accessible role="img" aria-label={caption} style={[shape, styles.placeholder]}>
      <Icon name={error ? 'image-off-outline' : 'cloud-clock-outline'} color="secondary" />
      {size >= MIN_CAPTIONED_SIZE ? (
        <Text variant="caption" color="secondary" align="center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = (colors) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.tones.neutral.fill,
  },
});

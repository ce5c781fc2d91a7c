import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { MAX_PHOTO_COUNT } from '../../domain/photo';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { radii, sizes, spacing } from '../../theme/tokens';
import { FieldError, Icon, Row, Stack, Text, Touchable, useIsNarrow, usePressAction } from '../ui';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

// Three of these fit across a 320 pt screen.
const NARROW_TILE_SIZE = 90;

function AddTile({ icon, label, size, isPrimary = false, onPress }) {
  const styles = useStyles(createStyles);
  const { handlePress } = usePressAction(onPress);
  const color = isPrimary ? 'primary' : 'secondary';
  return (
    <Touchable
      onPress={handlePress}
      style={[styles.tile, { width: size, minHeight: size }, isPrimary && styles.primaryTile]}
    >
      <Icon name={icon} size={26} color={color} />
      <Text variant="metaStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Edits a draft's photos. onChange receives an updater, (photos) => photos, because the draft can
 * change while the camera is open. Keep the photos in a useLocalValue draft: at launch, files that
 * no draft or unsent record refers to are deleted.
 */
export function PhotoField({ fieldId, label = 'Photos', hint, photos, onChange, error }) {
  const styles = useStyles(createStyles);
  const { takePhoto, pickPhoto } = usePhotoCapture({
    fieldId,
    onAdd: (photo) => onChange((current) => [...current, photo].slice(0, MAX_PHOTO_COUNT)),
  });
  const tileSize = useIsNarrow() ? NARROW_TILE_SIZE : THUMBNAIL_SIZE;
  const isFull = photos.length >= MAX_PHOTO_COUNT;

  return (
    <Stack gap="sm">
      <Row gap="sm" align="baseline">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="meta" color="secondary">
          {isFull ? `limit of ${MAX_PHOTO_COUNT} reached` : hint}
        </Text>
      </Row>
      <FieldError message={error} />
      <Row gap="sm" wrap>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <PhotoThumbnail photo={photo} label={`Photo ${index + 1}`} size={tileSize} />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onChange((current) => current.filter(({ id }) => id !== photo.id))}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {isFull ? null : (
          <>
            <AddTile
              icon="camera-outline"
              label="Add photo"
              size={tileSize}
              isPrimary
              onPress={takePhoto}
            />
            <AddTile
              icon="image-outline"
              label="From library"
              size={tileSize}
              onPress={pickPhoto}
            />
          </>
        )}
      </Row>
    </Stack>
  );
}

const createStyles = (colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.inputOutline,
  },
  primaryTile: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.card },
});

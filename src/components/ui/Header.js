import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme/tokens';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function Header({ title, subtitle, isBrand = false, onBack, trailing, progress }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[layoutStyles.centredColumn, styles.bar]}>
        {onBack ? <IconButton icon="chevron-left" label="Back" onPress={onBack} /> : null}
        <View style={layoutStyles.fill}>
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            color={isBrand ? 'primary' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title ?? (isBrand ? 'Haulbook' : null)}
          </Text>
          {subtitle ? (
            <Text
              variant="meta"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {typeof progress === 'number' ? (
        <ProgressBar aria-label="Progress" value={progress} style={styles.progress} />
      ) : (
        <Divider />
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  header: { backgroundColor: colors.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  trailing: { maxWidth: '55%' },
  progress: { height: 4, borderRadius: 0 },
});

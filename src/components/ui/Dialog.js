import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useDevice } from '../../context/DeviceContext';
import { useStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { useOverlayFocus } from './useOverlayFocus';

const FADE_IN_ANIMATION = { animationName: { from: { opacity: 0 } }, animationDuration: 140 };

export function Dialog({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  onAnswer,
}) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const cancelDialog = () => onAnswer(false);
  useOverlayFocus(cancelDialog);

  const { screenReader } = useDevice();
  const titleRef = useRef(null);
  // A queued dialog reuses this component, so the focus follows the title.
  useEffect(() => {
    screenReader.focus(titleRef.current);
  }, [screenReader, title]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.scrim, !isMotionReduced && FADE_IN_ANIMATION]}
    >
      <Pressable aria-hidden onPress={cancelDialog} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Stack gap="sm" align="center">
            <IconTile icon={icon} tone={tone} size={56} />
            <Text ref={titleRef} variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text color="secondary" align="center">
                {message}
              </Text>
            ) : null}
          </Stack>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel ? (
              <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
            ) : null}
          </Stack>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const createStyles = (colors) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: colors.floatingShadow,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
  title: { marginTop: spacing.sm },
});

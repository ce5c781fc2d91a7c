import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../context/DeviceContext';
import { useStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { Text } from './Text';
import { useOverlayFocus } from './useOverlayFocus';

const HANDLE_HEIGHT = 28;
const ANIMATION_CONFIG = { duration: 220 };

function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function SheetPanel({ onClose, title, subtitle, trailing, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { screenReader } = useDevice();
  const sheetRef = useRef(null);
  const titleRef = useRef(null);
  const [containerHeight, setContainerHeight] = useState(window.height);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const maxHeight = containerHeight - insets.top - spacing.xl - HANDLE_HEIGHT;

  const slideOut = () => sheetRef.current?.close();
  useOverlayFocus(slideOut);

  // A screen reader cannot focus a view that is off screen, so this waits for the slide-in.
  function handleIndexChange(index) {
    if (index === 0 && titleRef.current) screenReader.focus(titleRef.current);
  }

  async function handleClosed() {
    await onClose();
    // The ref is null when the owner has closed the sheet; otherwise the owner declined.
    sheetRef.current?.expand();
  }

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      {/* Shrinking the container lifts the footer over the keyboard and needs no special input. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layoutStyles.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={slideOut}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[layoutStyles.centredColumn, styles.container]}
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose
            // Over-dragging pads the content, and focusing an input can scroll that padding into view.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            // Only the handle drags, so that scrolling or signing never moves the sheet.
            enableContentPanningGesture={false}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onChange={handleIndexChange}
            onClose={handleClosed}
          >
            <BottomSheetView>
              <View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={slideOut}
                style={{ maxHeight, paddingBottom: insets.bottom }}
              >
                {title ? (
                  <Row style={styles.titleRow}>
                    <View style={layoutStyles.fill}>
                      <Text ref={titleRef} variant="title">
                        {title}
                      </Text>
                      {subtitle ? (
                        <Text variant="meta" color="secondary">
                          {subtitle}
                        </Text>
                      ) : null}
                    </View>
                    {trailing}
                  </Row>
                ) : null}
                <FormScrollView alwaysBounceVertical={false} contentStyle={styles.content}>
                  {children}
                </FormScrollView>
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const createStyles = (colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: 44,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.neutral.outline,
  },
  titleRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});

import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';

export function ProgressBar({ value, tone = 'primary', style, ...viewProps }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const isOnPrimary = tone === 'onPrimary';
  const trackColor = isOnPrimary ? colors.onPrimaryFillTrack : colors.muted;
  const fillColor = isOnPrimary ? colors.onPrimaryFill : colors.tones[tone].dot;

  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }, style]}
      {...viewProps}
    >
      <Animated.View
        style={{
          width: `${percent}%`,
          height: '100%',
          borderRadius: radii.pill,
          backgroundColor: fillColor,
          transitionProperty: 'width',
          transitionDuration: isMotionReduced ? 0 : 200,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 7, borderRadius: radii.pill, overflow: 'hidden' },
});

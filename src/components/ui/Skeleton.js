import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ height = 16, width = '100%', radius = radii.card }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.muted },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

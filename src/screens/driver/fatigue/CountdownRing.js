import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, useIsNarrow } from '../../../components/ui';
import { formatMinutes } from '../../../utils/format';

const STROKE_WIDTH = 10;

/** "1:30" */
function formatCountdown(minutes) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function CountdownRing({ countdown: { minutes, caption, progress }, palette }) {
  const isNarrow = useIsNarrow();
  const size = isNarrow ? 116 : 136;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const isKnown = minutes !== null;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${isKnown ? formatMinutes(minutes) : 'Unknown time'} ${caption}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.track} />
        {progress > 0 ? (
          <Circle
            {...circle}
            stroke={palette.arc}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        ) : null}
      </Svg>
      <Text
        variant="figure"
        color={palette.text}
        allowFontScaling={false}
        style={!isNarrow && styles.largeFigure}
      >
        {isKnown ? formatCountdown(minutes) : '–:––'}
      </Text>
      <Text variant="meta" color={palette.secondaryText} allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  largeFigure: { fontSize: 36, lineHeight: 42 },
});

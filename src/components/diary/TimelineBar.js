import { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { ACTIVITY_TONES } from '../../utils/diaryLabels';

const CORNER_RADIUS = 3;

function getPaint(kind, colors) {
  if (kind === 'unknown') return { fill: colors.tones.neutral.dot, fillOpacity: 0.2 };
  if (kind === 'unrecorded') {
    return { fill: colors.card, stroke: colors.tones.success.dot, strokeDasharray: '3 2' };
  }
  return { fill: colors.tones[ACTIVITY_TONES[kind]].dot };
}

export function TimelineBar({ kind, ...rectProps }) {
  const { colors } = useTheme();
  const radius = Math.min(CORNER_RADIUS, rectProps.width / 2, rectProps.height / 2);
  return <Rect rx={radius} {...getPaint(kind, colors)} {...rectProps} />;
}

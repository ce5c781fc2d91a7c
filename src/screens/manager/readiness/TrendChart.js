import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { fontFamilies } from '../../../theme/tokens';
import { formatDayAndMonth } from '../../../utils/format';
import { formatKpiValue } from './kpis';

const PLOT_TOP = 20;
const PLOT_HEIGHT = 76;
const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + 22;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH_PERCENT = 18;
// With more periods than this, their labels would overlap.
const MAX_FULLY_LABELLED_COUNT = 5;
const DATE_LABEL_INTERVAL = 3;

function describeTrend(kpi, periods) {
  const values = periods.map(
    (period) => `from ${formatDayAndMonth(period.from)}, ${formatKpiValue(kpi, period)}`,
  );
  return `${kpi.title}, by four-week period: ${values.join('; ')}`;
}

/** The first and last labels of a dense chart align with its edges, so that they are not clipped. */
function getLabelPosition(index, count) {
  const isDense = count > MAX_FULLY_LABELLED_COUNT;
  if (isDense && index === 0) return { x: '0%', textAnchor: 'start' };
  if (isDense && index === count - 1) return { x: '100%', textAnchor: 'end' };
  return { x: `${((index + 0.5) * 100) / count}%`, textAnchor: 'middle' };
}

/** One bar per period, for the inside of a primary Card. A period with no data has no bar. */
export function TrendChart({ kpi, periods, selectedPeriod }) {
  const { colors } = useTheme();
  const values = periods.map((period) => period[kpi.name].value);
  const maximum = kpi.unit.chartMaximum ?? (Math.max(...values) || 1);
  const isDense = periods.length > MAX_FULLY_LABELLED_COUNT;
  const slotPercent = 100 / periods.length;
  const barPercent = Math.min(slotPercent * 0.68, MAX_BAR_WIDTH_PERCENT);

  function renderPeriod(period, index) {
    const value = values[index];
    const isSelected = period === selectedPeriod;
    const height = value === null ? 0 : Math.max((value / maximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    const labelProps = {
      ...getLabelPosition(index, periods.length),
      fill: isSelected ? colors.onPrimaryFill : colors.onPrimaryFillSecondary,
      fontFamily: isSelected ? fontFamilies.bold : fontFamilies.regular,
      fontSize: 12,
    };
    const hasDateLabel = !isDense || (periods.length - 1 - index) % DATE_LABEL_INTERVAL === 0;
    // A dense chart's value is wider than its bar, so it sits above the neighbouring bars.
    const valueY = (isDense ? PLOT_TOP : BASELINE_Y - height) - 7;
    return (
      <G key={period.from}>
        {value === null ? null : (
          <Rect
            x={`${(index + 0.5) * slotPercent - barPercent / 2}%`}
            y={BASELINE_Y - height}
            width={`${barPercent}%`}
            height={height}
            rx={Math.min(isDense ? 4 : 8, height / 2)}
            fill={colors.onPrimaryFill}
            opacity={isSelected ? 1 : 0.5}
          />
        )}
        {isSelected || !isDense ? (
          <SvgText {...labelProps} y={valueY}>
            {formatKpiValue(kpi, period)}
          </SvgText>
        ) : null}
        {hasDateLabel ? (
          <SvgText {...labelProps} y={CHART_HEIGHT - 2}>
            {formatDayAndMonth(period.from)}
          </SvgText>
        ) : null}
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={describeTrend(kpi, periods)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line
          x1="0%"
          x2="100%"
          y1={BASELINE_Y + 3}
          y2={BASELINE_Y + 3}
          stroke={colors.onPrimaryFillTrack}
        />
        {periods.map(renderPeriod)}
      </Svg>
    </View>
  );
}

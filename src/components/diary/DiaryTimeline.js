import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { buildTimelineGeometry } from '../../domain/diaryDay';
import { fontFamilies } from '../../theme/tokens';
import { ACTIVITY_LABELS, describeDayTotals } from '../../utils/diaryLabels';
import { formatTime } from '../../utils/format';
import { TimelineBar } from './TimelineBar';

const FULL_LAYOUT = { left: 44, right: 4, top: 20, bottom: 22, height: 84 };
const COMPACT_LAYOUT = { left: 1, right: 3, top: 3, bottom: 0, height: 33 };
const LABEL_FONT = { fontFamily: fontFamilies.semiBold, fontSize: 12 };
// Half the width of "Rest due", which keeps that label inside the drawing.
const MARKER_LABEL_MARGIN = 26;

function formatHour(hour) {
  return `${hour % 12 || 12}${hour < 12 ? 'am' : 'pm'}`;
}

function AxisLabels({ geometry }) {
  const { colors } = useTheme();
  const labelledTicks = geometry.ticks.filter((tick) => tick.isMajor).slice(0, -1);
  const labelProps = { ...LABEL_FONT, fill: colors.textSecondary };
  return (
    <>
      {geometry.lanes.map(({ kind, y, height }) => (
        <SvgText key={kind} x={-FULL_LAYOUT.left} y={y + height / 2 + 4} {...labelProps}>
          {ACTIVITY_LABELS[kind]}
        </SvgText>
      ))}
      {labelledTicks.map(({ x, hour }) => (
        <SvgText
          key={x}
          x={x}
          y={FULL_LAYOUT.height + 17}
          textAnchor="middle"
          {...labelProps}
          fontFamily={fontFamilies.regular}
        >
          {formatHour(hour)}
        </SvgText>
      ))}
    </>
  );
}

function RestDueMarker({ x, width, height }) {
  const { dot, text } = useTheme().colors.tones.danger;
  const labelX = Math.min(x, width - MARKER_LABEL_MARGIN);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={-2}
        y2={height}
        stroke={dot}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <SvgText x={labelX} y={-8} textAnchor="middle" fill={text} {...LABEL_FONT}>
        Rest due
      </SvgText>
    </>
  );
}

/** isCompact leaves out the labels and the hourly lines, for a row of a list. */
export function DiaryTimeline({ day, restDueAt, isCompact = false }) {
  const { colors } = useTheme();
  const [outerWidth, setOuterWidth] = useState(0);
  const { left, right, top, bottom, height } = isCompact ? COMPACT_LAYOUT : FULL_LAYOUT;
  const outerHeight = top + height + bottom;
  const width = Math.max(outerWidth - left - right, 0);
  const geometry = buildTimelineGeometry(day, { width, height, restDueAt });
  const { bars, nowX, projectedBar, restDueX, ticks } = geometry;
  const restDueSummary =
    restDueX === null ? '' : `. Rest due at ${formatTime(restDueAt, day.timeZone)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Timeline: ${describeDayTotals(day)}${restDueSummary}`}
      onLayout={(event) => setOuterWidth(event.nativeEvent.layout.width)}
      style={{ height: outerHeight }}
    >
      {width > 0 ? (
        <Svg width={outerWidth} height={outerHeight}>
          <G transform={`translate(${left} ${top})`}>
            {ticks
              .filter((tick) => tick.isMajor || !isCompact)
              .map(({ x, isMajor }) => (
                <Line
                  key={x}
                  x1={x}
                  x2={x}
                  y2={height}
                  stroke={colors.tones.neutral.outline}
                  strokeOpacity={isMajor ? 1 : 0.4}
                />
              ))}
            {bars.map((bar, index) => (
              <TimelineBar key={index} {...bar} />
            ))}
            {projectedBar ? <TimelineBar {...projectedBar} opacity={0.25} /> : null}
            {nowX === null ? null : (
              <>
                <Line x1={nowX} x2={nowX} y2={height} stroke={colors.text} />
                <Circle cx={nowX} r={2.5} fill={colors.text} />
              </>
            )}
            {restDueX === null ? null : (
              <RestDueMarker x={restDueX} width={width} height={height} />
            )}
            {isCompact ? null : <AxisLabels geometry={geometry} />}
          </G>
        </Svg>
      ) : null}
    </View>
  );
}

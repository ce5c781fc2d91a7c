import { buildTimelineGeometry } from '../domain/diaryDay';
import { lightColors } from '../theme/tokens';
import { ACTIVITY_LABELS, ACTIVITY_TONES, formatDayTotal } from '../utils/diaryLabels';
import { html } from './html';

// In points. The margins hold the lane names, the totals and the hours.
const GRID = { left: 36, right: 62, top: 16, bottom: 2, width: 425, height: 66 };
const STRIP = { width: 170, height: 15 };
const { inputOutline, outline, text, textSecondary, tones } = lightColors;

function renderBar({ kind, x, y, width, height }) {
  const isUnrecorded = kind === 'unrecorded';
  const fill = kind === 'unknown' ? outline : (tones[ACTIVITY_TONES[kind]]?.dot ?? 'none');
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    fill="${fill}"
    stroke="${isUnrecorded ? tones.success.dot : 'none'}"
    stroke-width="0.75"
    stroke-dasharray="2 1.5"
  />`;
}

function renderLine(pathData, isStrong) {
  const stroke = isStrong ? inputOutline : tones.neutral.outline;
  return html`<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="0.5" />`;
}

function renderHour({ x, hour, isMajor }) {
  const label = { 0: 'Mid', 12: 'Noon' }[hour] ?? hour % 12;
  return html`${renderLine(`M${x} 0V${GRID.height}`, isMajor)}
    <text x="${x}" y="-5" text-anchor="middle" font-size="7" fill="${textSecondary}"
      >${label}</text
    >`;
}

function renderLane({ kind, y, height }, day) {
  const middle = y + height / 2;
  const laneBottom = middle + GRID.height / 6;
  return html`${renderLine(`M0 ${laneBottom}H${GRID.width}`, true)}
    <g font-size="9" font-weight="700" fill="${text}" transform="translate(0 ${middle + 3})">
      <text x="${-GRID.left}">${ACTIVITY_LABELS[kind]}</text>
      <text x="${GRID.width + GRID.right}" text-anchor="end">${formatDayTotal(day, kind)}</text>
    </g>`;
}

/** The daily sheet's grid: hours across, one lane for each activity, and its total. */
export function renderGrid(day) {
  const { left, right, top, bottom, width, height } = GRID;
  const { bars, lanes, ticks } = buildTimelineGeometry(day, { width, height });
  const viewBox = [-left, -top, left + width + right, top + height + bottom].join(' ');
  return html`<svg class="grid" viewBox="${viewBox}">
    ${ticks.map(renderHour)} ${bars.map(renderBar)} ${renderLine(`M0 0H${width}`, true)}
    ${lanes.map((lane) => renderLane(lane, day))}
    <text x="${width + right}" y="-5" text-anchor="end" font-size="7" fill="${textSecondary}">
      TOTAL
    </text>
  </svg>`;
}

/** The grid with no labels, for a row of the summary. */
export function renderStrip(day) {
  const { bars, ticks } = buildTimelineGeometry(day, STRIP);
  const majorTicks = ticks.filter((tick) => tick.isMajor);
  return html`<svg class="grid" viewBox="-1 0 ${STRIP.width + 2} ${STRIP.height}">
    ${majorTicks.map(({ x }) => renderLine(`M${x} 0V${STRIP.height}`))} ${bars.map(renderBar)}
  </svg>`;
}

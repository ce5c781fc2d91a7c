import { buildDiaryDays } from '../domain/diaryDay';
import {
  ACTIVITY_LABELS,
  describeClockChange,
  describeConfirmation,
  describeDayZone,
  describeFormerRow,
  describeMidnightCrossing,
  DIARY_LEGAL_NOTICE,
  formatDayTotal,
  formatTimeInDay,
  GAP_EXPLANATIONS,
  GAP_LABELS,
  getConfirmationBadge,
  listHistoryLines,
  listRowBadges,
} from '../utils/diaryLabels';
import {
  formatCoordinates,
  formatDate,
  formatDateTime,
  formatKm,
  formatLongDate,
  formatMinutes,
  formatWeekday,
  joinDetails,
} from '../utils/format';
import { renderGrid, renderStrip } from './diaryGrid';
import { DIARY_STYLES } from './diaryStyles';
import { html } from './html';
import {
  buildFileName,
  renderBadge,
  renderDocument,
  renderFacts,
  renderHeader,
  renderSignature,
} from './page';

function renderTimeCells(block, day) {
  return html`<td>${formatTimeInDay(block.startMs, day)}</td>
    <td>${block.isOpen ? 'Still going' : formatTimeInDay(block.endMs, day)}</td>
    <td>${formatMinutes(block.minutes)}</td>`;
}

function renderGap(gap, day) {
  return html`<tbody class="gap">
    <tr>
      <td>${GAP_LABELS[gap.kind]}</td>
      ${renderTimeCells(gap, day)}
      <td colspan="3">${GAP_EXPLANATIONS[gap.kind]}</td>
    </tr>
  </tbody>`;
}

function listRemarks(row, day) {
  const badges = listRowBadges(row);
  const midnightCrossing = describeMidnightCrossing(row, day);
  return [
    midnightCrossing && html`<p class="secondary">${midnightCrossing}</p>`,
    row.entry.note && html`<p><b>Note:</b> <span class="note">${row.entry.note}</span></p>`,
    badges.length > 0 && html`<p>${badges.map((badge) => html`${renderBadge(badge)} `)}</p>`,
    ...listHistoryLines(row, day).map(
      ({ label, text }) => html`<p class="history"><b>${label}:</b> ${text}</p>`,
    ),
  ].filter(Boolean);
}

function renderRemarks(remarks) {
  return html`<tr class="remarks">
    <td></td>
    <td colspan="6">${remarks}</td>
  </tr>`;
}

function renderEntry(row, day) {
  const { entry } = row;
  const remarks = listRemarks(row, day);
  return html`<tbody>
    <tr class="${remarks.length > 0 && 'has-remarks'}">
      <td><b>${ACTIVITY_LABELS[entry.activity]}</b></td>
      ${renderTimeCells(row, day)}
      <td>${entry.rego ?? '–'}</td>
      <td>${entry.startOdo === null ? '–' : formatKm(entry.startOdo)}</td>
      <td>${formatCoordinates(entry) ?? '–'}</td>
    </tr>
    ${remarks.length > 0 && renderRemarks(remarks)}
  </tbody>`;
}

function renderFormerEntry(row, day) {
  return html`<tbody>
    <tr class="has-remarks">
      <td colspan="7"><b>${describeFormerRow(row, day)}</b></td>
    </tr>
    ${renderRemarks(listRemarks(row, day))}
  </tbody>`;
}

function renderColumns(widthPercentages) {
  return html`<colgroup>
    ${widthPercentages.map((percentage) => html`<col style="width: ${percentage}%" />`)}
  </colgroup>`;
}

function renderHeadings(headings) {
  return html`<tr>
    ${headings.map((heading) => html`<th>${heading}</th>`)}
  </tr>`;
}

// The caption is in the table's head, so that a sheet's second page also names its day and driver.
function renderEntries(day, driver) {
  return html`<table>
    ${renderColumns([13, 15, 15, 13, 11, 14, 19])}
    <thead>
      <tr>
        <th class="caption" colspan="7">Entries for ${formatDate(day.dayKey)}, ${driver.name}</th>
      </tr>
      ${renderHeadings(['Activity', 'From', 'To', 'Time', 'Plate', 'Odometer', 'Position'])}
    </thead>
    ${day.blocks.map((block) => (block.entry ? renderEntry(block, day) : renderGap(block, day)))}
    ${day.formerRows.map((row) => renderFormerEntry(row, day))}
  </table>`;
}

function renderSignatureBlock(day, driver) {
  const signature = day.confirmation
    ? renderSignature(day.confirmation.signature)
    : html`<div class="signature"></div>`;
  return html`<div class="confirmation">
    <div>
      <b>Driver’s signature</b> ${renderBadge(getConfirmationBadge(day))}
      <p class="secondary">${describeConfirmation(day, driver.name)}</p>
    </div>
    ${signature}
  </div>`;
}

function renderFooter(origin) {
  return html`<p class="legal">${DIARY_LEGAL_NOTICE}</p>
    <p class="secondary">${origin}</p>`;
}

function listDriverFacts(driver) {
  return [
    ['Driver', driver.name],
    ['Licence', driver.licenceNo ?? 'Not recorded'],
    ['Work and rest option', 'Standard hours, solo'],
  ];
}

// The entries come last, so that the signature stays on the grid's page however long they run.
function renderDailySheet(day, { driver, operatorName, origin }) {
  const regos = [...new Set(day.rows.map((row) => row.entry.rego).filter(Boolean))];
  const clockChange = describeClockChange(day);
  return html`<section class="sheet">
    ${renderHeader({
      title: formatLongDate(day.dayKey),
      subtitle: joinDetails('Work diary daily sheet', operatorName),
    })}
    ${renderFacts([
      ...listDriverFacts(driver),
      ['Base time zone', `${day.timeZone}, ${describeDayZone(day)}`],
      ['Number plate', regos.join(', ') || 'None'],
      ['Total work, with driving', formatDayTotal(day, 'workAndDrive')],
    ])}
    ${clockChange && html`<div class="banner primary">${clockChange}</div>`} ${renderGrid(day)}
    ${renderSignatureBlock(day, driver)} ${renderFooter(origin)} ${renderEntries(day, driver)}
  </section>`;
}

function renderSummaryRow(day) {
  return html`<tr>
    <td><b>${formatWeekday(day.dayKey)}</b></td>
    <td>${renderStrip(day)}</td>
    <td>${formatDayTotal(day, 'workAndDrive')}</td>
    <td>${formatDayTotal(day, 'rest')}</td>
    <td>${renderBadge(getConfirmationBadge(day))}</td>
  </tr>`;
}

function renderSummary(days, { driver, operatorName, origin }) {
  const [firstDate, lastDate] = [days[0], days.at(-1)].map((day) => formatDate(day.dayKey));
  return html`<section class="sheet">
    ${renderHeader({
      title: `Work diary, ${firstDate} to ${lastDate}`,
      subtitle: joinDetails(operatorName, `Times are in ${driver.timeZone}`),
    })}
    ${renderFacts(listDriverFacts(driver))}
    <table class="days">
      ${renderColumns([14, 33, 13, 13, 27])}
      ${renderHeadings(['Day', 'Midnight to midnight', 'Total work', 'Rest', 'Signature'])}
      ${days.map(renderSummaryRow)}
    </table>
    <p class="secondary">
      Rest is the top lane, work the middle and driving the bottom. A dashed outline is time not
      recorded; grey is before this diary began.
    </p>
    ${renderFooter(origin)}
  </section>`;
}

/**
 * Builds one daily sheet for each day of a range, after a summary when there are several.
 *
 * @param {{sourceNote: string}} options sourceNote says which copy of the diary this is.
 */
export function buildDiaryDocument({ diary, fromDayKey, toDayKey, now, operatorName, sourceNote }) {
  const { driver } = diary;
  const days = buildDiaryDays({ diary, fromDayKey, toDayKey, now });
  const origin = joinDetails(`Made ${formatDateTime(now, driver.timeZone)}`, sourceNote);
  const details = { driver, operatorName, origin };
  const body = [
    days.length > 1 && renderSummary(days, details),
    ...days.map((day) => renderDailySheet(day, details)),
  ];
  return {
    fileName: buildFileName('Work diary', driver.name, ...new Set([fromDayKey, toDayKey])),
    html: renderDocument({ title: `Work diary · ${driver.name}`, styles: DIARY_STYLES, body }),
  };
}

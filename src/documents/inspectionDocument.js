import { formatCoordinates, formatDateTime, formatDuration, formatKm } from '../utils/format';
import {
  describeVehicle,
  getItemResultBadge,
  INSPECTION_DECLARATIONS,
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_BADGES,
  INSPECTION_RESULT_MESSAGES,
  REPAIR_OUTCOME_BADGES,
} from '../utils/labels';
import { getDayKey, toEpochMs } from '../utils/time';
import { html } from './html';
import {
  buildFileName,
  renderBadge,
  renderFacts,
  renderPage,
  renderPhoto,
  renderSignature,
} from './page';

function renderRow({ label, guidance, note, badge }) {
  return html`<tr>
    <td>
      <b>${label}</b>
      <div class="secondary">${guidance}</div>
      ${note && html`<p><b>Driver’s note:</b> <span class="note">${note}</span></p>`}
    </td>
    <td>${renderBadge(badge)}</td>
  </tr>`;
}

function renderTable(title, rows) {
  return html`<h2>${title}</h2>
    <table>
      <tr>
        <th>Item</th>
        <th width="18%">Result</th>
      </tr>
      ${rows.map(renderRow)}
    </table>`;
}

function renderReceipt({ receivedAt, contentHash }, timeZone) {
  if (!receivedAt) return html`<p class="secondary">Copy held on the driver’s phone.</p>`;
  return html`<p class="secondary">
    Received by the office ${formatDateTime(receivedAt, timeZone)}. SHA-256 ${contentHash}
  </p>`;
}

/** @param {{photoUris: Record<string, string | null>}} options photoUris are data URIs by photo id. */
export function buildInspectionDocument({ inspection, photoUris, operatorName, timeZone }) {
  const { driver, items, kind, odometerKm, repairReviews, result, signedAt, vehicle } = inspection;
  const signedAtText = formatDateTime(signedAt, timeZone);
  const itemRows = items.map((item) => ({ ...item, badge: getItemResultBadge(item) }));
  const repairRows = repairReviews.map(({ itemLabel, note, outcome }) => ({
    label: itemLabel,
    note,
    badge: REPAIR_OUTCOME_BADGES[outcome],
  }));
  const photos = items.flatMap((item) =>
    item.photos.map((photo) => renderPhoto({ uri: photoUris[photo.id], caption: item.label })),
  );

  const body = html`
    <div class="banner ${INSPECTION_RESULT_BADGES[result].tone}">
      ${INSPECTION_RESULT_MESSAGES[result]}
    </div>
    ${renderFacts([
      ['Vehicle', `${vehicle.rego} · ${describeVehicle(vehicle)}`],
      ['Driver', driver.name],
      ['Licence', inspection.driverLicenceNo],
      ['Signed', signedAtText],
      ['Time taken', formatDuration(toEpochMs(signedAt) - toEpochMs(inspection.startedAt))],
      ['Odometer', odometerKm !== null && formatKm(odometerKm)],
      ['Position', formatCoordinates(inspection)],
      ['Inspected with', inspection.otherInspections.map((other) => other.vehicle.rego).join(', ')],
    ])}
    ${renderTable(`Checklist, version ${inspection.checklistVersion}`, itemRows)}
    ${repairRows.length > 0 && renderTable('Repairs checked', repairRows)}
    <div class="unbroken">
      <h2>Declaration</h2>
      <p>${INSPECTION_DECLARATIONS[kind]}</p>
      ${renderSignature(inspection.signature)}
      <p><b>${driver.name}</b> · ${signedAtText}</p>
      ${renderReceipt(inspection, timeZone)}
    </div>
    ${
      photos.length > 0 &&
      html`<h2>Photos of ${vehicle.rego}</h2>
        ${photos}`
    }
  `;

  const kindLabel = INSPECTION_KIND_LABELS[kind];
  return {
    fileName: buildFileName(kindLabel, vehicle.rego, getDayKey(signedAt, timeZone)),
    html: renderPage({
      title: `${kindLabel} inspection · ${vehicle.rego}`,
      subtitle: `${operatorName} · Times are in ${timeZone}`,
      body,
    }),
  };
}

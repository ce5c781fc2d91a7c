import { formatCoordinates, formatDateTime } from '../utils/format';
import { describeReceiver, listLoadFacts, POD_FLAG_MESSAGES } from '../utils/podLabels';
import { formatStopWindow } from '../utils/stopLabels';
import { getDayKey } from '../utils/time';
import { html } from './html';
import { buildFileName, renderFacts, renderPage, renderPhoto, renderSignature } from './page';

const MAX_REFERENCE_LENGTH = 60;

function renderProof({ receiverName, signature, unavailableReason }, capturedAtText) {
  if (!signature) {
    return html`<h2>Why nobody signed</h2>
      <p class="note">${unavailableReason}</p>`;
  }
  return html`<h2>Received by</h2>
    ${renderSignature(signature)}
    <p><b>${receiverName}</b> · ${capturedAtText}</p>`;
}

/** @param {{photoUris: Record<string, string | null>}} options photoUris are data URIs by photo id. */
export function buildPodDocument({ pod, photoUris, operatorName, timeZone }) {
  const { capturedAt, flags, load, stop } = pod;
  const capturedAtText = formatDateTime(capturedAt, timeZone);
  const loadFacts = listLoadFacts(load).map(({ label, value }) => [label, value ?? 'Not recorded']);
  const photos = pod.photos.map((photo, index) =>
    renderPhoto({ uri: photoUris[photo.id], caption: `Photo ${index + 1}` }),
  );

  const body = html`
    <div class="banner ${pod.signature ? 'success' : 'warning'}">
      Delivered ${capturedAtText}. ${describeReceiver(pod)}.
    </div>
    ${flags.map((flag) => html`<div class="banner warning">${POD_FLAG_MESSAGES[flag]}</div>`)}
    <h2>Delivery</h2>
    ${renderFacts([
      ['Delivered to', stop.siteName],
      ['Address', stop.address],
      ['Window', formatStopWindow(stop, timeZone) ?? 'Any time'],
      ['Driver', pod.driverName],
      ['Vehicle', pod.rego],
      ['Position', formatCoordinates(pod) ?? 'Not recorded'],
    ])}
    <h2>Load</h2>
    ${renderFacts(loadFacts)}
    <div class="unbroken">${renderProof(pod, capturedAtText)}</div>
    ${
      photos.length > 0 &&
      html`<h2>Photos</h2>
        ${photos}`
    }
    <p class="secondary">
      Received by the office ${formatDateTime(pod.receivedAt, timeZone)}. SHA-256 ${pod.contentHash}
    </p>
  `;

  const reference = (load.consignmentNo ?? stop.siteName).slice(0, MAX_REFERENCE_LENGTH);
  return {
    fileName: buildFileName('POD', reference, getDayKey(capturedAt, timeZone)),
    html: renderPage({
      title: 'Proof of delivery',
      subtitle: `${operatorName} · Times are in ${timeZone}`,
      body,
    }),
  };
}

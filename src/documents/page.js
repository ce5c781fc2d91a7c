import { buildSignaturePath } from '../domain/signature';
import { html } from './html';

const STYLES = html`<style>
  @page {
    size: A4;
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #171c30;
    font:
      10pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 16pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid #213ea7;
  }
  h1 {
    margin: 0;
    font-size: 20pt;
  }
  h2 {
    margin: 16pt 0 6pt;
    font-size: 12pt;
    break-after: avoid;
  }
  p {
    margin: 4pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th {
    color: #555e74;
    font-size: 8pt;
    text-align: left;
    text-transform: uppercase;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    border-bottom: 0.5pt solid #d4d9e6;
    vertical-align: top;
  }
  tr,
  figure,
  .unbroken {
    break-inside: avoid;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 8pt 0;
    margin: 12pt 0;
  }
  dl > div {
    width: 33%;
    padding-right: 8pt;
  }
  dt {
    color: #555e74;
    font-size: 8pt;
    text-transform: uppercase;
  }
  dd {
    margin: 0;
    font-weight: 600;
  }
  figure {
    display: inline-block;
    width: 32%;
    margin: 0 1% 8pt 0;
    vertical-align: top;
  }
  .photo {
    display: flex;
    align-items: center;
    justify-content: center;
    width: 100%;
    height: 160pt;
    border-radius: 6pt;
    object-fit: contain;
  }
  .brand {
    color: #213ea7;
    font-size: 13pt;
    font-weight: 800;
    white-space: nowrap;
  }
  .secondary {
    color: #555e74;
    font-size: 8.5pt;
  }
  .note {
    white-space: pre-wrap;
  }
  .badge {
    display: inline-block;
    padding: 1pt 8pt;
    border-radius: 9pt;
    font-size: 8.5pt;
    font-weight: 700;
    white-space: nowrap;
  }
  .banner {
    margin: 12pt 0;
    padding: 8pt 12pt;
    border-radius: 8pt;
    font-weight: 700;
  }
  .neutral {
    background: #eceef4;
    color: #555e74;
  }
  .primary {
    background: #eaeeff;
    color: #213ea7;
  }
  .success {
    background: #e7f4ea;
    color: #176040;
  }
  .warning {
    background: #fdf3e0;
    color: #725000;
  }
  .danger {
    background: #fbe9eb;
    color: #a22532;
  }
  .signature {
    display: block;
    height: 64pt;
    border-bottom: 0.5pt solid #7c869e;
  }
</style>`;

export function renderHeader({ title, subtitle }) {
  return html`<header>
    <div>
      <h1>${title}</h1>
      <div class="secondary">${subtitle}</div>
    </div>
    <div class="brand">Haulbook</div>
  </header>`;
}

/** Returns a complete printable document as a string. styles is a further style element. */
export function renderDocument({ title, styles, body }) {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${STYLES} ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

/** Returns a document with one header above its body. */
export function renderPage({ title, subtitle, body }) {
  return renderDocument({ title, body: html`${renderHeader({ title, subtitle })} ${body}` });
}

/** @param {[string, string | null][]} facts Label and value; those with no value are left out. */
export function renderFacts(facts) {
  return html`<dl>
    ${facts.map(
      ([label, value]) =>
        value &&
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

export function renderBadge({ label, tone }) {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderSignature(signature) {
  return html`<svg class="signature" viewBox="0 0 ${signature.width} ${signature.height}">
    <path
      d="${buildSignaturePath(signature)}"
      fill="none"
      stroke="#171c30"
      stroke-width="2.5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}

export function renderPhoto({ uri, caption }) {
  const missingPhoto = html`<div class="photo neutral">Photo not on this phone</div>`;
  return html`<figure>
    ${uri ? html`<img class="photo neutral" src="${uri}" alt="" />` : missingPhoto}
    <figcaption class="secondary">${caption}</figcaption>
  </figure>`;
}

/** Joins parts into a PDF file name that is safe on both phones. */
export function buildFileName(...parts) {
  return `${parts.join('-').replace(/[^A-Za-z0-9-]+/g, '-')}.pdf`;
}

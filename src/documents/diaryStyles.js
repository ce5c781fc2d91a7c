import { html } from './html';

export const DIARY_STYLES = html`<style>
  .sheet + .sheet {
    break-before: page;
  }
  .sheet h1 {
    font-size: 17pt;
  }
  .sheet table {
    table-layout: fixed;
    font-size: 9pt;
  }
  .sheet th,
  .sheet td {
    padding-block: 3pt;
  }
  .sheet td {
    font-variant-numeric: tabular-nums;
  }
  .sheet .caption {
    padding-top: 10pt;
    border: 0;
    color: #171c30;
    font-size: 10pt;
    text-transform: none;
  }
  .sheet .days td {
    padding-block: 2pt;
    vertical-align: middle;
  }
  .has-remarks {
    break-after: avoid;
  }
  .has-remarks td {
    border: 0;
  }
  .remarks {
    break-inside: auto;
  }
  .sheet .remarks td {
    padding-top: 0;
  }
  .remarks p {
    margin: 0 0 2pt;
  }
  .history {
    padding-left: 6pt;
    border-left: 1.5pt solid #b9c7f8;
  }
  .gap {
    color: #555e74;
  }
  .grid {
    display: block;
    width: 100%;
  }
  .confirmation {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12pt;
    margin-top: 12pt;
    padding: 8pt 12pt;
    border: 0.75pt solid #7c869e;
    border-radius: 6pt;
  }
  .confirmation .signature {
    height: 44pt;
    width: 150pt;
    flex: none;
  }
  .legal {
    margin-top: 6pt;
    font-size: 8.5pt;
    font-weight: 600;
  }
</style>`;

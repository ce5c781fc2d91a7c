import { applyItemsToRunSheets } from '../domain/runSheet';
import { listRunSheets } from '../services/runSheets';

/** @type {import('./offlineResource').OfflineResource} */
export const RUN_SHEET_RESOURCE = {
  name: 'runsheets',
  fetchData: listRunSheets,
  applyItems: applyItemsToRunSheets,
};

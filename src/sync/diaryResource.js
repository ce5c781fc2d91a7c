import { applyItemsToDiary } from '../domain/diary';
import { getDiary } from '../services/diary';

/** @type {import('./offlineResource').OfflineResource} */
export const DIARY_RESOURCE = {
  name: 'diary',
  fetchData: getDiary,
  applyItems: applyItemsToDiary,
};

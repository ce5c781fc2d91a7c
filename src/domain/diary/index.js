export { getDayConfirmation } from './confirmation';
export {
  DIARY_DAY_COUNT,
  findCurrentVersion,
  getEffectiveEntries,
  getOpenEntry,
  listOriginals,
  listRemovals,
} from './entries';
export { applyItemsToDiary, listPendingEntries } from './pendingItems';

export { getDayConfirmation } from './confirmation';
export {
  DIARY_DAY_COUNT,
  getEffectiveEntries,
  getOpenEntry,
  listOriginals,
  listRemovals,
} from './entries';
export { applyItemsToDiary, listPendingEntries } from './pendingItems';

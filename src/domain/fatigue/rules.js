import ruleTable from './rules.json';

/** The law's rules, shortest period first. */
export const RULES = ruleTable.rules;
export const ROLLING_LIMIT = ruleTable.rollingLimit;
export const NIGHT_REST = ruleTable.nightRest;
export const MIN_REST_BLOCK_MINUTES = ruleTable.minRestBlockMinutes;
export const WARNING_MINUTES = ruleTable.warningMinutes;
export const UNCHANGED_DIARY_MINUTES = ruleTable.unchangedDiaryMinutes;

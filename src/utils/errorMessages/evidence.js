export const EVIDENCE_MESSAGES = {};

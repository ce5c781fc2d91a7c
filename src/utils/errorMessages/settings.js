export const SETTINGS_MESSAGES = {
  checklist_outdated: 'This checklist has changed since you opened it.',
  checklist_item_required: 'The regulator’s items cannot be removed or renamed.',
  checklist_item_unknown: 'One of these items is no longer on the checklist.',
};

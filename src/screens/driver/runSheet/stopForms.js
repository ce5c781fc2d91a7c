/** The forms at a stop, by the `kind` of their drafts. */
export const STOP_FORMS = {
  pod: { title: 'Proof of delivery', screenName: 'PodForm' },
  loadSheet: { title: 'Load sheet', screenName: 'LoadSheetForm' },
  failure: { title: 'Failed delivery', screenName: 'StopFailureForm' },
};

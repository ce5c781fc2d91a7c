export const DELIVERIES_MESSAGES = {
  external_reference_taken: 'This job is already on a run-sheet.',
  shift_ended: 'This shift has ended, so its run-sheet cannot change.',
  stop_completed: 'The driver has finished this stop, so it cannot change.',
  stop_order_stale: 'The stops have just changed. Check the order and try again.',
  stop_removed: 'This stop has been removed from the run-sheet.',
  too_many_stops: 'A run-sheet holds up to 200 stops.',
};

import { formatWeight } from './stopLabels';

export const POD_FLAG_MESSAGES = {
  stop_changed:
    'The office changed this stop before the proof arrived. These are the details that the driver saw.',
  stop_removed: 'The office removed this stop before the proof arrived.',
  shift_reassigned: 'The shift went to another driver before the proof arrived.',
  shift_cancelled: 'The shift was cancelled before the proof arrived.',
};

/** "Signed by Priya Shah" or "Receiver unavailable" */
export function describeReceiver({ receiverName }) {
  return receiverName ? `Signed by ${receiverName}` : 'Receiver unavailable';
}

/** Returns each field of a load, in a fixed order. value is null for a field with no entry. */
export function listLoadFacts({ consignmentNo, items, weightKg }) {
  return [
    { name: 'consignmentNo', label: 'Consignment', value: consignmentNo },
    { name: 'items', label: 'Items', value: items },
    { name: 'weightKg', label: 'Weight', value: formatWeight(weightKg) },
  ];
}

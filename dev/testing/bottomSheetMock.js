import { useImperativeHandle } from 'react';

// The real sheet needs layout and animation to close, and the library's mock never calls onClose.
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ close: onClose, expand: () => {} }));
  return children;
}

export function BottomSheetView({ children }) {
  return children;
}

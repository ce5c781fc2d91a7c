import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from './Dialog';
import { layoutStyles } from './layoutStyles';

const OverlayContext = createContext(null);

/** Draws sheets, then the dialog, above its children, and hides what they cover from screen readers. */
export function OverlayProvider({ children }) {
  const [portals, setPortals] = useState(() => new Map());
  const [dialogs, setDialogs] = useState([]);

  const setPortal = useCallback((id, node) => {
    setPortals((current) => {
      const next = new Map(current);
      if (node) next.set(id, node);
      else next.delete(id);
      return next;
    });
  }, []);

  const answerDialog = useCallback((dialog, isConfirmed) => {
    setDialogs((current) => current.filter((queuedDialog) => queuedDialog !== dialog));
    dialog.resolve(isConfirmed);
  }, []);

  const confirm = useCallback(
    ({ signal, ...options }) =>
      new Promise((resolve) => {
        const dialog = { options, resolve };
        signal?.addEventListener('abort', () => answerDialog(dialog, false));
        setDialogs((current) => [...current, dialog]);
      }),
    [answerDialog],
  );

  const overlay = useMemo(() => ({ setPortal, confirm }), [setPortal, confirm]);
  const [dialog] = dialogs;

  return (
    <OverlayContext value={overlay}>
      <View
        collapsable={false}
        aria-hidden={portals.size > 0 || Boolean(dialog)}
        style={layoutStyles.fill}
      >
        {children}
      </View>
      {[...portals].map(([id, node], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < portals.size - 1 || Boolean(dialog)}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
      {dialog ? (
        <Dialog {...dialog.options} onAnswer={(isConfirmed) => answerDialog(dialog, isConfirmed)} />
      ) : null}
    </OverlayContext>
  );
}

export function useOverlay() {
  return useContext(OverlayContext);
}

/**
 * Returns confirm(options), which resolves to true when the user presses confirmLabel. Aborting
 * options.signal closes the dialog as cancelled.
 */
export function useConfirm() {
  return useOverlay().confirm;
}

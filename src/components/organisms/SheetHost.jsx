import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DOUBLE_TAP_INTERVAL_MS = 300;

const RegisterSheetContext = createContext(null);
const TopSheetIdContext = createContext(undefined);

/**
 * Hosts the Sheets of `children`. It hides `children` from screen readers while one is open, which
 * Paper's Modal does not, and blocks the second tap of a double tap that opens or closes one.
 */
export function SheetHost({ children }) {
  const [{ sheetIds, isBlockingTaps }, setState] = useState({
    sheetIds: [],
    isBlockingTaps: false,
  });

  const registerSheet = useCallback((sheetId) => {
    const updateIds = (getNextIds) =>
      setState((state) => ({ sheetIds: getNextIds(state.sheetIds), isBlockingTaps: true }));
    updateIds((ids) => [...ids, sheetId]);
    return () => updateIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  useEffect(() => {
    if (!isBlockingTaps) return undefined;
    const timer = setTimeout(
      () => setState((state) => ({ ...state, isBlockingTaps: false })),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [sheetIds, isBlockingTaps]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>
        <Portal.Host>
          <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
        {isBlockingTaps ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null}
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

/** Registers the calling Sheet while it is mounted. Returns true while no later Sheet covers it. */
export function useIsTopSheet() {
  const sheetId = useId();
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  return useContext(TopSheetIdContext) === sheetId;
}

const styles = StyleSheet.create({ content: { flex: 1 } });

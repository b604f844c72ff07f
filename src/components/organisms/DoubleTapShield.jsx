import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

const BlockTapsContext = createContext(null);

/** Covers the app for a moment on request, so that the second tap of a double tap hits nothing. */
export function DoubleTapShield({ children }) {
  const [requestCount, setRequestCount] = useState(0);
  const blockTaps = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return undefined;
    const timer = setTimeout(() => setRequestCount(0), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [requestCount]);

  return (
    <BlockTapsContext value={blockTaps}>
      {children}
      {requestCount > 0 ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null}
    </BlockTapsContext>
  );
}

/** For a component that puts other controls under the finger when it appears or disappears. */
export function useDoubleTapShield() {
  const blockTaps = useContext(BlockTapsContext);
  useEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);
}

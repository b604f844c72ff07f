import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook that gives the styles of `buildStyles(colors)`, built once per theme. */
export function createUseStyles(buildStyles) {
  const stylesByColors = new WeakMap();
  function getStyles(colors) {
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return stylesByColors.get(colors);
  }
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

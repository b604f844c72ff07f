import { useState } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '@src/App';
import { createPreviewEnvironment } from './createPreviewEnvironment';
import { DevPanel } from './DevPanel';
import { styles } from './Preview.styles';

const SIDE_BY_SIDE_MIN_WIDTH = 820;

const environment = createPreviewEnvironment();
// Browser automation drives the simulator through this, and hides the panel with `?panel=off`.
globalThis.ferrulePreview = environment;
const isPanelEnabled = !globalThis.location?.search.includes('panel=off');

/** The app on fakes. The dev panel takes its own space, beside or below it. */
export function Preview() {
  const { isRunning } = useStore(environment.appStore);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phoneFrame : styles.fill}>
        {isRunning ? <App services={environment.services} /> : null}
      </View>
      {isPanelEnabled && (isWide || isPanelOpen) ? <DevPanel environment={environment} /> : null}
      {isPanelEnabled && !isWide ? (
        <Pressable
          role="button"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={[styles.panelToggle, { marginBottom: initialWindowMetrics?.insets.bottom }]}
        >
          <Text style={styles.buttonText}>{isPanelOpen ? 'Hide simulator' : 'Show simulator'}</Text>
        </Pressable>
      ) : null}
    </View>
  );
}

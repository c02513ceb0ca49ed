import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

const useSheet = create<{ sheet: ReactNode }>(() => ({ sheet: null }));

// On iOS a modal screen covers the root view, and a second Modal cannot open above it.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Shows a sheet above the app, and resolves with the result that the sheet passes to `close`. */
export function showSheet<Result>(renderSheet: (close: (result: Result) => void) => ReactNode) {
  return new Promise<Result>((resolve) => {
    function close(result: Result) {
      useSheet.setState({ sheet: null });
      resolve(result);
    }
    useSheet.setState({ sheet: renderSheet(close) });
  });
}

/** Hosts the sheets that stand in for those of the system, the store and the ad provider. */
export function DevOverlay({ children }: { children: ReactNode }) {
  const { sheet } = useSheet();
  return (
    <View style={styles.root}>
      {children}
      {sheet && (
        <TopLayer>
          <View style={styles.backdrop}>{sheet}</View>
        </TopLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
});

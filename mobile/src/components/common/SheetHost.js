import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ShowSheetContext = createContext(null);

/**
 * Draws the open sheet over the whole app. Sheets are ordinary views and not native modals,
 * which would stay visible above the lock and in the app switcher.
 */
export function SheetHost({ children }) {
  const [sheet, showSheet] = useState(null);
  return (
    <ShowSheetContext value={showSheet}>
      <View style={styles.app} aria-hidden={sheet !== null} collapsable={false}>
        {children}
      </View>
      {sheet}
    </ShowSheetContext>
  );
}

/** Hands its children to the host. Only one is open at a time. */
export function InSheetHost({ children }) {
  const showSheet = useContext(ShowSheetContext);
  useLayoutEffect(() => {
    showSheet(children);
    return () => showSheet(null);
  }, [children, showSheet]);
  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});

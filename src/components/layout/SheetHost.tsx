import { PortalProvider } from '@gorhom/portal';
import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const InsideSheetContext = createContext(false);

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
}

/** Renders open sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount(count => count > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

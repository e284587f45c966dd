import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerTrips } from '../../../api/trips/tripQueries';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { spacing } from '../../../styles/tokens';

/** The scrolling part of a trip's screen, with pull to refresh. */
export function TripScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useServerTrips().refetch);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

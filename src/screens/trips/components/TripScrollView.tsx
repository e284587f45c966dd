import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServerTrips } from '../../../api/trips/tripQueries';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { spacing } from '../../../styles/tokens';

interface Props {
  bottomInset?: number;
  children: ReactNode;
}

/** The scrolling part of a trip's screen, with pull to refresh. */
export function TripScrollView({ bottomInset = 0, children }: Props): ReactElement {
  const refreshControl = useRefreshControl(useServerTrips().refetch);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';
import { useAddSourceStore } from '../addSourceStore';

/** Returns the function that opens the Add sheet, by way of the Paywall without a plan. */
export function useOpenAddSource(): () => void {
  const requirePlan = useRequirePlan();
  return () => requirePlan(() => useAddSourceStore.setState({ isOpen: true }));
}

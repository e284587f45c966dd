import { useAccount } from '../../../api/account';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Returns a function that runs `action` with a plan, and otherwise opens the Paywall first. */
export function useRequirePlan(): (action: () => void) => void {
  const navigation = useAppNavigation();
  const { data: account } = useAccount();
  return action => (account?.hasActivePlan === false ? navigation.navigate('Paywall') : action());
}

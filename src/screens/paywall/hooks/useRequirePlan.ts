import { useAccount } from '../../../api/account';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { paywallStore } from '../paywallStore';

/** Returns a function that runs `action` now with a plan, and otherwise after one is bought. */
export function useRequirePlan(): (action: () => void) => void {
  const navigation = useAppNavigation();
  const { data: account } = useAccount();
  return action => {
    // Until the account has loaded, the server's 402 is what leads to the Paywall.
    if (!account || account.hasActivePlan) return action();
    paywallStore.setState({ interruptedAction: action });
    navigation.navigate('Paywall');
  };
}

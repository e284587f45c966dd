import { useAccount } from '../../../api/account';
import type { Source } from '../../../api/schema';
import { useUnsentWrite } from '../../../api/sources/sourceQueries';
import { isBlockedByQuota } from '../../../api/sources/sourceStatus';
import { useIsOnline } from '../../../offline/connectivity';

/** What keeps a queued source from starting, if anything. */
export function useSourceBlocker(
  source: Source,
): 'offline' | 'plan_required' | 'quota_exceeded' | null {
  const unsentWrite = useUnsentWrite(source.id);
  const isOnline = useIsOnline();
  const { data: account } = useAccount();
  if (source.status !== 'queued') return null;

  const isUnadmittedLink = source.kind === 'video_link' && !source.countedInQuota;
  if (unsentWrite?.state === 'awaiting_plan') return 'plan_required';
  if (isUnadmittedLink && account?.hasActivePlan === false) return 'plan_required';
  if (unsentWrite && !isOnline) return 'offline';
  return isBlockedByQuota(source) ? 'quota_exceeded' : null;
}

import { useSourcePolling } from '../api/sources/sourceQueries';
import { useDocumentDownloads } from '../offline/documents/useDocumentDownloads';
import { useDuplicateLinkNotice } from '../screens/addSource/hooks/useDuplicateLinkNotice';
import { useShareIntake } from '../screens/addSource/hooks/useShareIntake';
import { useAccountSync } from '../screens/paywall/hooks/useAccountSync';
import { useDeepLinks } from './useDeepLinks';

/** The work that goes on while a user is signed in, whichever screen is open. */
export function BackgroundTasks(): null {
  useAccountSync();
  useShareIntake();
  useSourcePolling();
  useDuplicateLinkNotice();
  useDocumentDownloads();
  useDeepLinks();
  return null;
}

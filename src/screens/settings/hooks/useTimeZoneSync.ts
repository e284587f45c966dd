import { useEffect } from 'react';
import { useAccount, useUpdateTimeZone } from '../../../api/account';
import { subscribeToResume } from '../../../offline/connectivity';
import { useServices } from '../../../services/ServicesContext';

/** Sends the device's time zone, which bounds the quota month, when the account's differs. */
export function useTimeZoneSync(): void {
  const { getDeviceLocale } = useServices();
  const { mutate: updateTimeZone } = useUpdateTimeZone();
  const storedTimeZone = useAccount().data?.timeZone;

  useEffect(() => {
    const syncTimeZone = (): void => {
      const { timeZone } = getDeviceLocale();
      if (storedTimeZone && timeZone !== storedTimeZone) updateTimeZone(timeZone);
    };
    syncTimeZone();
    return subscribeToResume(syncTimeZone);
  }, [getDeviceLocale, storedTimeZone, updateTimeZone]);
}

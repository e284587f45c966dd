import type { ReactElement } from 'react';
import type { DeviceState } from '../deviceState';
import { useDeviceStore } from '../deviceStore';
import { ChoiceRow } from './ChoiceRow';

interface SettingProps<Key extends keyof DeviceState> {
  label: string;
  stateKey: Key;
  options: Record<string, DeviceState[Key]>;
}

function Setting<Key extends keyof DeviceState>({
  stateKey,
  ...rowProps
}: SettingProps<Key>): ReactElement {
  const value = useDeviceStore(state => state[stateKey]);
  return (
    <ChoiceRow
      {...rowProps}
      value={value}
      onChange={option => useDeviceStore.setState({ [stateKey]: option })}
    />
  );
}

export function DeviceSettings(): ReactElement {
  return (
    <>
      <Setting label="Network" stateKey="isOffline" options={{ Online: false, Offline: true }} />
      <Setting
        label="Language"
        stateKey="languageTag"
        options={{ English: 'en-US', Español: 'es-ES' }}
      />
      <Setting
        label="Purchases"
        stateKey="billingFailure"
        options={{
          Succeed: null,
          Cancelled: 'cancelled',
          Unavailable: 'unavailable',
          Refused: 'refused',
        }}
      />
      <Setting
        label="Location"
        stateKey="locationStatus"
        options={{ Allowed: 'granted', Denied: 'denied', Unavailable: 'unavailable' }}
      />
      <Setting
        label="Photos"
        stateKey="hasPhotoPermission"
        options={{ Allowed: true, Denied: false }}
      />
      <Setting label="Maps apps" stateKey="platform" options={{ iOS: 'ios', Android: 'android' }} />
    </>
  );
}

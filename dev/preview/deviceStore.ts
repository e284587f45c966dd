import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { DEVICE_STORAGE_KEY, INITIAL_DEVICE_STATE } from './deviceState';

export const useDeviceStore = create(
  persist(() => INITIAL_DEVICE_STATE, { name: DEVICE_STORAGE_KEY }),
);

// The controls and the phone are separate documents that share localStorage.
window.addEventListener('storage', event => {
  if (event.key === DEVICE_STORAGE_KEY) void useDeviceStore.persist.rehydrate();
});

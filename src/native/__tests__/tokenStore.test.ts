import { nativeModules } from './support/nativeModules';
import { tokenStore } from '../tokenStore';

const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
  nativeModules.RNKeychainManager;
const SESSION = JSON.stringify({ token: 'token', userId: 'user' });

it('reads the value that was written', async () => {
  await tokenStore.write(SESSION);

  expect(await tokenStore.read()).toBe(SESSION);
});

it('reads null after clear', async () => {
  await tokenStore.write(SESSION);

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

it('keeps the value on this device and needs no biometric prompt', async () => {
  await tokenStore.write(SESSION);

  expect(setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads null when Android cannot decrypt the value', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  const error = Object.assign(new Error('Key permanently invalidated'), {
    code: 'E_AUTH_INVALIDATED',
  });
  getGenericPasswordForOptions.mockRejectedValueOnce(error);

  expect(await tokenStore.read()).toBeNull();
});

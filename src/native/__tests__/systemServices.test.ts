import { nativeModules, setPlatform } from './support/nativeModules';
import { Linking, Share } from 'react-native';
import { clipboard } from '../clipboard';
import { getDeviceLocale } from '../deviceLocale';
import { createExternalApps } from '../externalApps';

describe('externalApps', () => {
  const link = { title: 'Date night', url: 'https://bitepin.test/l/abc' };
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  it.each([
    ['ios', 'url'],
    ['android', 'message'],
  ])('shares a link on %s in the field %s', async (platform, field) => {
    setPlatform(platform);

    await createExternalApps().shareLink(link);

    expect(share.mock.lastCall[0]).toHaveProperty(field, link.url);
  });

  it('resolves when the user dismisses the share sheet', async () => {
    share.mockResolvedValueOnce({ action: 'dismissedAction', activityType: null });

    await expect(createExternalApps().shareLink(link)).resolves.toBeUndefined();
  });

  it('reports whether an app handles a scheme', async () => {
    Linking.canOpenURL.mockImplementation(async url => url === 'waze://');

    const results = await Promise.all(['waze://', 'om://'].map(createExternalApps().canOpenUrl));

    expect(results).toEqual([true, false]);
  });

  it('rejects when no app opens the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: om://map'));

    await expect(createExternalApps().openUrl('om://map')).rejects.toThrow('Unable to open URL');
  });
});

describe('getDeviceLocale', () => {
  it("returns the first of the user's preferred languages", () => {
    nativeModules.RNLocalize.getLocales.mockReturnValueOnce([
      { languageCode: 'es', countryCode: 'MX', languageTag: 'es-MX', isRTL: false },
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
    ]);

    expect(getDeviceLocale()).toEqual({
      languageTag: 'es-MX',
      timeZone: 'America/Los_Angeles',
      usesMetricSystem: false,
    });
  });
});

describe('clipboard', () => {
  it('reads text', async () => {
    nativeModules.RNCClipboard.getString.mockResolvedValueOnce('https://youtu.be/abc');

    expect(await clipboard.readText()).toBe('https://youtu.be/abc');
  });

  it('writes text', async () => {
    await clipboard.writeText('Plan a trip');

    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('Plan a trip');
  });
});

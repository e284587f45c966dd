import { captureColorSchemes, PHONE_VIEWPORT } from '../support/captureScreen';
import { createUser, test } from '../support/fixtures';
import { addList } from '../support/placeSteps';

const BROWSER_OPTIONS = {
  phone: { viewport: PHONE_VIEWPORT },
  narrow: { viewport: { width: 320, height: 693 }, locale: 'es-ES' },
  desktop: { viewport: { width: 1280, height: 800 } },
};

for (const [deviceName, options] of Object.entries(BROWSER_OPTIONS)) {
  test.describe(deviceName, () => {
    test.use(options);

    test('the shared list page', async ({ page }) => {
      const user = await createUser({ state: 'demo' });
      const [sharedList] = (await user.api.get('/lists')).data.lists;
      const emptyList = await addList(user, 'Someday', []);
      const urlsByName = {
        list: sharedList.shareUrl,
        empty: (await user.api.put(`/lists/${emptyList.id}/share`, {})).data.shareUrl,
        'not-found': `${sharedList.shareUrl}0`,
      };

      for (const [name, url] of Object.entries(urlsByName)) {
        await page.goto(url);
        await captureColorSchemes(page, `shared-${name}-${deviceName}`);
      }
    });
  });
}

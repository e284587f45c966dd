import { captureColorSchemes, PHONE_VIEWPORT } from '../support/captureScreen';
import { createUser, test } from '../support/fixtures';
import { addList } from '../support/placeSteps';

const VIEWPORTS = { phone: PHONE_VIEWPORT, desktop: { width: 1280, height: 800 } };

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the shared list page on a ${deviceName}`, async ({ page }) => {
    const user = await createUser({ state: 'demo' });
    const [sharedList] = (await user.api.get('/lists')).data.lists;
    const emptyList = await addList(user, 'Someday', []);
    const urlsByName = {
      list: sharedList.shareUrl,
      empty: (await user.api.put(`/lists/${emptyList.id}/share`, {})).data.shareUrl,
      'not-found': `${sharedList.shareUrl}0`,
    };
    await page.setViewportSize(viewport);

    for (const [name, url] of Object.entries(urlsByName)) {
      await page.goto(url);
      await captureColorSchemes(page, `shared-${name}-${deviceName}`);
    }
  });
}

import { failRequests, getApiGlob, openGuideCatalog, stallRequests } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';

const LONG_NAMES = {
  title: 'Every late-night dumpling counter worth crossing a river for',
  creator: 'María de los Ángeles Fernández-Whitcombe and Hungry Friends',
};

test('locked and unlocked guide', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }), { billingFailure: 'refused' });
  await openGuideCatalog(page);
  await pressButton(page, /^Portland after dark/);
  await expect(page.getByText('and 7 more')).toBeVisible();
  await captureScreen('guide-locked');

  await pressButton(page, /^Unlock for/);
  await expect(page.getByText('Payment declined')).toBeVisible();
  await captureScreen('guide-refused');

  await phone.setState({ billingFailure: null });
  await pressButton(page, /^Unlock for/);
  await expect(page.getByText('Pork and chive')).toBeVisible();
  await captureScreen('guide-unlocked');

  await pressButton(page, /^Save all/);
  await expect(page.getByRole('button', { name: 'New list' })).toBeVisible();
  await captureScreen('guide-copy');

  await pressButton(page, /^Save as/);
  await expect(page.getByText('Saved to')).toBeVisible();
  await captureScreen('guide-copied');

  await pressButton(page, 'Back');
  await expect(page.getByText('Saved to')).toBeHidden();
  await captureScreen('guides');
});

test('guide with long names', async ({ page, phone, captureScreen }) => {
  await page.route(getApiGlob('/guides'), async route => {
    const [guide, ...otherGuides] = (await (await route.fetch()).json()).guides;
    await route.fulfill({ json: { guides: [{ ...guide, ...LONG_NAMES }, ...otherGuides] } });
  });
  await phone.launchApp(await createUser());
  await openGuideCatalog(page);
  await expect(page.getByText(LONG_NAMES.title)).toBeVisible();
  await captureScreen('guides-long-names');

  await pressButton(page, new RegExp(LONG_NAMES.title));
  await expect(page.getByText('and 7 more')).toBeVisible();
  await captureScreen('guide-locked-long-names');

  await pressButton(page, /^Unlock for/);
  await pressButton(page, 'Save Dumpling Comet');
  await expect(page.getByRole('button', { name: 'New list' })).toBeVisible();
  await captureScreen('guide-copy-long-names');
});

test('guide catalog states', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '/guides');
  await phone.launchApp(await createUser());
  await openGuideCatalog(page);
  await captureScreen('guides-loading');

  await failRequests(page, '/guides');
  await phone.restartApp();
  await openGuideCatalog(page);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('guides-error');

  await page.route(getApiGlob('/guides'), route => route.fulfill({ json: { guides: [] } }));
  await pressButton(page, 'Retry');
  await expect(page.getByText('No guides yet')).toBeVisible();
  await captureScreen('guides-empty');
});

test('unlocked guide without data', async ({ page, phone, captureScreen }) => {
  await failRequests(page, '/guides/*/places');
  await phone.launchApp(await createUser());
  await openGuideCatalog(page);
  await pressButton(page, /^Portland after dark/);
  await pressButton(page, /^Unlock for/);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('guide-error');

  await stallRequests(page, '/guides/*/places');
  await pressButton(page, 'Retry');
  await captureScreen('guide-loading');
});

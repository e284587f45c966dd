import { failRequests, stallRequests } from '../support/accountSteps';
import { openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import { getPin, getRow } from '../support/placeSteps';

test('the map with places', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  const sheetTitle = page.getByRole('button', { name: /places here/ });
  await expect(sheetTitle).toBeVisible();
  await captureScreen('map');

  await page.getByRole('checkbox', { name: 'City' }).click();
  await captureScreen('map-city-filter');
  await page.getByRole('radio', { name: 'Portland' }).click();
  await pressButton(page, 'Show my location');
  await expect(page.getByText('Nearest')).toBeVisible();
  await captureScreen('map-located');

  await sheetTitle.click();
  await captureScreen('map-expanded');
  await sheetTitle.click();
  await getPin(page, 'Kumo Ramen').click();
  await captureScreen('map-place-sheet');
  await pressButton(page, 'Close');

  await page.getByRole('checkbox', { name: 'List' }).click();
  await captureScreen('map-list-filter');
});

test('searching the map', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }), {
    position: { lat: 48.86, lon: 2.35 },
  });
  await expect(page.getByText('places here')).toBeVisible();
  await page.getByRole('textbox').fill('birria');
  await expect(getRow(page, 'Taqueria Tres Nopales')).toBeVisible();
  await captureScreen('map-search');

  await page.getByRole('textbox').fill('haggis');
  await captureScreen('map-no-matches');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Show my location');
  await phone.setOffline(true);
  await expect(page.getByText('No places here')).toBeVisible();
  await captureScreen('map-elsewhere-offline');

  await phone.setState({ locationStatus: 'denied' });
  await pressButton(page, 'Show my location');
  await captureScreen('map-location-denied');
});

test('the map and the lists without places', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '/places');
  const captureTab = async (tab, state) => {
    await openTab(page, tab);
    await captureScreen(`${tab.toLowerCase()}-${state}`);
  };
  await phone.launchApp(await createUser());
  await captureTab('Map', 'loading');
  await phone.restartApp();
  await captureTab('Lists', 'loading');

  await failRequests(page, '/places');
  await phone.restartApp();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureTab('Lists', 'error');
  await captureTab('Map', 'error');

  await page.unrouteAll();
  await phone.restartApp();
  await expect(page.getByText('Share a food video to get your first pin.')).toBeVisible();
  await captureTab('Map', 'empty');
  await captureTab('Lists', 'empty');
});

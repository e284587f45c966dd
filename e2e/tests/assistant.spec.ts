import { UnauthorizedError } from '@modelcontextprotocol/sdk/client/auth.js';
import { test } from '../support/assistant';
import { openTab } from '../support/controls';
import { createUser, expect } from '../support/fixtures';

const MARKDOWN_ANSWER = `Here you go!

# Tokyo in spring
## Day 1 – 03/04/2099
- 9:00 AM – Breakfast at **Kissa Aoi**
- Free time for shopping
## Day 2
- 7 PM – **Yakitori Tomoshibi** (cash only)`;

const ITINERARY = {
  title: 'Portland weekend',
  destination: 'Portland, Oregon',
  days: [{ date: '2099-04-03', stops: [{ name: "Luigi's", time: '19:00' }] }],
};

test('a pasted Markdown answer becomes a trip on the date that the user chooses', async ({
  page,
  phone,
}) => {
  const user = await createUser();
  await phone.launchApp(user);
  await openTab(page, 'Trips');
  await page.getByRole('button', { name: 'Plan with an AI assistant' }).click();
  await phone.writeClipboard(MARKDOWN_ANSWER);

  await page.getByRole('button', { name: 'Paste', exact: true }).click();
  await expect(page.getByLabel('Your assistant’s answer')).toHaveValue(MARKDOWN_ANSWER);
  await page.getByRole('button', { name: 'Preview the trip' }).click();
  await page.getByRole('checkbox', { name: 'Apr 3' }).click();
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  expect((await user.api.get('/trips')).data.trips).toMatchObject([
    {
      title: 'Tokyo in spring',
      importedFrom: 'assistant',
      days: [
        {
          date: '2099-04-03',
          stops: [
            { externalRef: 'sample:kissa-aoi', time: '09:00' },
            { name: 'Free time for shopping', lat: null },
          ],
        },
        { date: '2099-04-04', stops: [{ name: 'Yakitori Tomoshibi', note: 'cash only' }] },
      ],
    },
  ]);
});

test('a trip that a connected assistant saves shows in the app', async ({
  page,
  phone,
  assistant,
}) => {
  const user = await createUser();
  await phone.launchApp(user);
  await openTab(page, 'Trips');
  const client = await assistant.connect(user);

  await client.callTool({ name: 'save_trip', arguments: ITINERARY });
  // The user returns to the app.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('Portland weekend')).toBeVisible();
  await expect(page.getByText('From your assistant')).toBeVisible();
  await expect(page.getByText('Ready offline')).toBeVisible();
});

test('Disconnect in the app ends the access of an assistant', async ({
  page,
  phone,
  assistant,
}) => {
  const user = await createUser();
  const client = await assistant.connect(user);
  await phone.launchApp(user);
  await openTab(page, 'Trips');
  await page.getByRole('button', { name: 'Connect an assistant' }).click();

  await page.getByRole('button', { name: 'Disconnect Trip Bot' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();

  await expect(page.getByText('Trip Bot disconnected')).toBeVisible();
  await expect(client.listTools()).rejects.toThrow(UnauthorizedError);
});

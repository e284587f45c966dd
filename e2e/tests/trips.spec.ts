import { getButton, openTab, pressButton } from '../support/controls';
import { createServerClient, createUser, expect, test } from '../support/fixtures';
import {
  fillFields,
  openBookings,
  openTrip,
  pressCalendarDay,
  selectDay,
} from '../support/tripSteps';

const YEAR = new Date().getFullYear() + 1;
const TICKET_COLOR = [31, 42, 68];

const ITINERARY = {
  title: 'Tokyo in spring',
  destination: 'Tokyo',
  days: [
    { date: `${YEAR}-04-04`, stops: [{ name: 'Kissa Aoi' }, { name: 'Sushi Hayate' }] },
    { date: `${YEAR}-04-05`, stops: [{ name: 'Yakitori Tomoshibi' }] },
  ],
  flights: [
    {
      flightNo: 'PA 70',
      depart: { airportCode: 'NRT', date: `${YEAR}-04-05`, time: '19:53' },
      arrive: { airportCode: 'EWR', date: `${YEAR}-04-05`, time: '18:59' },
    },
  ],
  hotels: [{ hotelName: 'Hotel Kawabe', address: '2-14 Kuramae, Taito' }],
};

async function importItinerary(page) {
  await openTab(page, 'Trips');
  await pressButton(page, /^Plan with an AI assistant/);
  await fillFields(page, { 'Your assistant’s answer': JSON.stringify(ITINERARY) });
  await pressButton(page, 'Preview the trip');
  await pressButton(page, 'Save trip');
}

/** Attaches a PDF whose page is filled with `TICKET_COLOR`. */
async function attachTicket({ page, phone }) {
  const ticketPage = await page.context().newPage();
  await ticketPage.setContent(
    `<body style="background: rgb(${TICKET_COLOR}); color: white">Ticket</body>`,
  );
  const buffer = await ticketPage.pdf({ printBackground: true });
  await ticketPage.close();
  await openBookings(page);
  await pressButton(page, 'Add a document');
  await phone.pickFiles(getButton(page, 'Choose a PDF'), {
    name: 'Ticket.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(page.getByText('On this phone')).toBeVisible();
}

async function expectRenderedTicket(page) {
  const centerColor = await page.getByTestId('pdf-page').evaluate(canvas => {
    const { data } = canvas
      .getContext('2d')
      .getImageData(canvas.width / 2, canvas.height / 2, 1, 1);
    return [...data.slice(0, 3)];
  });
  expect(centerColor).toEqual(TICKET_COLOR);
  await expect(page.getByTestId('pdf-page')).toBeInViewport();
}

test.describe('an imported trip with a ticket', () => {
  let user;

  test.beforeEach(async ({ page, phone }) => {
    user = await createUser();
    await phone.launchApp(user);
    await importItinerary(page);
    await attachTicket({ page, phone });
  });

  test('acceptance 10: days, flights, hotel and PDF open after a restart in airplane mode', async ({
    page,
    phone,
  }) => {
    // A new installation has to download the ticket by itself.
    await phone.launchApp(user);
    await openTab(page, 'Trips');
    await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();

    await phone.setOffline(true);
    await phone.restartApp();
    await openTrip(page, ITINERARY.title);

    await expect(getButton(page, /^1\. Kissa Aoi/)).toBeVisible();
    await expect(page.getByTestId('offline-day-map').getByText('2', { exact: true })).toBeVisible();
    await selectDay(page, 2);
    await expect(getButton(page, /^1\. Yakitori Tomoshibi/)).toBeVisible();
    await openBookings(page);
    await expect(
      getButton(page, /NRT, 7:53\sPM, \w+, Apr 5, EWR, 6:59\sPM, \w+, Apr 5/),
    ).toBeVisible();
    await expect(getButton(page, /^Hotel Kawabe/)).toBeVisible();
    await pressButton(page, /^Ticket\.pdf/);
    await expectRenderedTicket(page);
  });

  test('the ticket opens on a new phone after the plan has expired', async ({ page, phone }) => {
    await createServerClient().post('/dev/expire-plan', { email: user.email });
    await phone.launchApp(user);

    await openTrip(page, ITINERARY.title);
    await openBookings(page);
    await pressButton(page, /^Ticket\.pdf/);

    await expectRenderedTicket(page);
  });
});

test('a trip planned offline reaches the server after a restart', async ({ page, phone }) => {
  const user = await createUser();
  await phone.launchApp(user);
  await openTab(page, 'Trips');
  await pressButton(page, 'New trip');
  await phone.setOffline(true);

  await fillFields(page, { 'Trip name': 'Lisbon' });
  await pressCalendarDay(page, 15);
  await pressButton(page, 'Create trip');
  await pressButton(page, 'Add stops');
  await fillFields(page, { 'Search or type any stop': 'Ride tram 28' });
  await page.getByRole('checkbox', { name: 'Ride tram 28' }).click();
  await pressButton(page, 'Add 1 stop');
  await openBookings(page);
  await pressButton(page, 'Add a flight');
  await fillFields(page, {
    From: 'mad',
    To: 'lis',
    'Departure time': '0730',
    'Arrival time': '7.50',
  });
  await pressButton(page, 'Save');
  await expect(getButton(page, /MAD.*LIS/)).toBeVisible();
  await phone.restartApp();
  await phone.setOffline(false);

  await expect
    .poll(async () => (await user.api.get('/trips')).data.trips)
    .toMatchObject([
      {
        title: 'Lisbon',
        days: [{ stops: [{ name: 'Ride tram 28' }] }],
        flights: [{ durationMinutes: 80 }],
      },
    ]);
});

test('a swipe to the left opens the next day', async ({ page, phone }) => {
  await phone.launchApp(await createUser());
  await importItinerary(page);
  await getButton(page, /^1\. Kissa Aoi/).hover();

  await page.mouse.down();
  await page.mouse.move(20, 500, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, /^1\. Yakitori Tomoshibi/)).toBeVisible();
});

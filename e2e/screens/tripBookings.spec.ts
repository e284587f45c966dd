import { createUser, expect, getScreenshotPath, test } from '../support/fixtures';
import {
  fillFields,
  getButton,
  openBookings,
  openTrip,
  pressCalendarDay,
} from '../support/tripSteps';

const DOWNLOAD_URL = '**/files/*';
const UPLOAD_URL = /\/files\?/;

async function openDemoBookings({ page, phone }) {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTrip(page, 'Tokyo in spring');
  await openBookings(page);
}

async function pickPdf({ page, phone }, name, buffer) {
  await getButton(page, 'Add a document').click();
  await phone.pickFiles(getButton(page, 'Choose a PDF'), {
    name,
    mimeType: 'application/pdf',
    buffer,
  });
}

test('flights and hotels', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await expect(page.getByText('On this phone')).toHaveCount(2);
  await captureScreen('trip-bookings');

  await getButton(page, /^Hotel Kawabe/).click();
  await captureScreen('trip-hotel-editor');

  await getButton(page, 'Back').click();
  await getButton(page, /^Pacific Air/).click();
  await expect(page.getByText('Flight time: 10 h 55 min')).toBeVisible();
  await captureScreen('trip-flight-editor');

  await getButton(page, /^Arrival date/).click();
  await captureScreen('trip-date-sheet');

  await pressCalendarDay(page, 3);
  await expect(page.getByText('land before it takes off')).toBeVisible();
  await captureScreen('trip-flight-arrival-error');

  await fillFields(page, { To: 'Tokyo', 'Arrival time': 'late' });
  await getButton(page, 'Save').click();
  await captureScreen('trip-flight-field-errors');

  await getButton(page, 'Back').click();
  await captureScreen('trip-discard-changes');
});

test('a flight that was saved offline and then refused', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await phone.setOffline(true);
  await getButton(page, 'Add a flight').click();
  await fillFields(page, { From: 'PDX', To: 'HND', 'Departure time': '9', 'Arrival time': '13' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Flight, PDX/)).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText('The flight from PDX to HND wasn’t saved.')).toBeVisible();
  await captureScreen('trip-flight-refused');
});

test('viewing documents', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await getButton(page, /^Museum tickets/).click();
  await expect(page.getByRole('img', { name: 'Museum tickets.png' })).toBeAttached();
  await captureScreen('trip-document-image');

  await getButton(page, 'Back').click();
  await getButton(page, /^Boarding pass/).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen('trip-document-pdf');

  await getButton(page, 'More actions').click();
  await captureScreen('trip-document-menu');

  await getButton(page, 'Rename').click();
  await captureScreen('trip-document-rename');

  await getButton(page, 'Save').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete document').click();
  await captureScreen('trip-document-delete');
});

test('attaching documents', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await pickPdf({ page, phone }, 'Damaged.pdf', Buffer.from('%PDF-1.7 truncated'));
  await getButton(page, /^Damaged.pdf.*On this phone/).click();
  await expect(page.getByText('Can’t show this file')).toBeVisible();
  await captureScreen('trip-document-unreadable');

  await getButton(page, 'Back').click();
  await getButton(page, 'Add a document').click();
  await captureScreen('trip-document-add');

  await page.route(UPLOAD_URL, () => undefined);
  await phone.pickFiles(getButton(page, 'Choose a photo'), getScreenshotPath('ambiguousVenue'));
  await page.getByRole('progressbar', { name: 'Uploading' }).scrollIntoViewIfNeeded();
  await captureScreen('trip-document-uploading');

  await pickPdf({ page, phone }, 'Guidebook.pdf', Buffer.alloc(21 * 1024 ** 2));
  await expect(page.getByText('File too large')).toBeVisible();
  await captureScreen('trip-document-too-large');
});

test('documents that are not on the phone', async ({ page, phone, captureScreen }) => {
  await page.route(DOWNLOAD_URL, route => route.abort());
  await openDemoBookings({ page, phone });
  await expect(page.getByText('Download failed')).toHaveCount(2);
  await captureScreen('trip-bookings-download-failed');

  await getButton(page, /^Boarding pass/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('trip-document-download-failed');

  await page.route(DOWNLOAD_URL, () => undefined);
  await getButton(page, 'Retry').click();
  await captureScreen('trip-document-downloading');

  await phone.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not on this phone' })).toBeVisible();
  await captureScreen('trip-document-offline');
});

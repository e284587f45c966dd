import { getButton, pressButton } from '../support/controls';
import { createUser, expect, getScreenshotPath, test } from '../support/fixtures';
import { fillFields, openBookings, openTrip, pressCalendarDay } from '../support/tripSteps';

const DOWNLOAD_URL = '**/files/*';
const UPLOAD_URL = /\/files\?/;

async function openDemoBookings({ page, phone }) {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTrip(page, 'Tokyo in spring');
  await openBookings(page);
}

async function pickPdf({ page, phone }, name, buffer) {
  await pressButton(page, 'Add a document');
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

  await pressButton(page, /^Hotel Kawabe/);
  await captureScreen('trip-hotel-editor');

  await pressButton(page, 'Back');
  await pressButton(page, /^Pacific Air/);
  await expect(page.getByText('Flight time: 10 h 55 min')).toBeVisible();
  await captureScreen('trip-flight-editor');

  await pressButton(page, /^Arrival date/);
  await captureScreen('trip-date-sheet');

  await pressCalendarDay(page, 3);
  await expect(page.getByText('land before it takes off')).toBeVisible();
  await captureScreen('trip-flight-arrival-error');

  await fillFields(page, { To: 'Tokyo', 'Arrival time': 'late' });
  await pressButton(page, 'Save');
  await captureScreen('trip-flight-field-errors');

  await pressButton(page, 'Back');
  await captureScreen('trip-discard-changes');
});

test('a flight that was saved offline and then refused', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await phone.setOffline(true);
  await pressButton(page, 'Add a flight');
  await fillFields(page, { From: 'PDX', To: 'HND', 'Departure time': '9', 'Arrival time': '13' });
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Flight, PDX/)).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText('The flight from PDX to HND wasn’t saved.')).toBeVisible();
  await captureScreen('trip-flight-refused');
});

test('viewing documents', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await pressButton(page, /^Museum tickets/);
  await expect(page.getByRole('img', { name: 'Museum tickets.png' })).toBeAttached();
  await captureScreen('trip-document-image');

  await pressButton(page, 'Back');
  await pressButton(page, /^Boarding pass/);
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen('trip-document-pdf');

  await pressButton(page, 'More actions');
  await captureScreen('trip-document-menu');

  await pressButton(page, 'Rename');
  await captureScreen('trip-document-rename');

  await pressButton(page, 'Save');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete document');
  await captureScreen('trip-document-delete');
});

test('attaching documents', async ({ page, phone, captureScreen }) => {
  await openDemoBookings({ page, phone });
  await pickPdf({ page, phone }, 'Damaged.pdf', Buffer.from('%PDF-1.7 truncated'));
  await pressButton(page, /^Damaged.pdf.*On this phone/);
  await expect(page.getByText('Can’t show this file')).toBeVisible();
  await captureScreen('trip-document-unreadable');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add a document');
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

  await pressButton(page, /^Boarding pass/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('trip-document-download-failed');

  await page.route(DOWNLOAD_URL, () => undefined);
  await pressButton(page, 'Retry');
  await captureScreen('trip-document-downloading');

  await phone.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not on this phone' })).toBeVisible();
  await captureScreen('trip-document-offline');
});

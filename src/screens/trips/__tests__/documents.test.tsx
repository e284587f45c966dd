import { screen, waitFor } from '@testing-library/react-native';
import { buildDocument, buildTrip } from '../../../../test/support/buildTrip';
import { createDeferredResponse } from '../../../../test/support/deferredResponse';
import { createTestServices } from '../../../../test/support/testServices';
import { pressButton } from '../../../../test/support/pressControl';
import {
  fillFields,
  openBookings,
  openTripsTab,
  setConnectivity,
  waitForRequestBody,
} from '../../../../test/support/tripScreens';
import { PermissionDeniedError } from '../../../services/files';

const DOCUMENT_PATH = 'trip-documents/file-1.pdf';
const document = buildDocument();
const trip = buildTrip({ documents: [document] });
const pickedFile = {
  path: 'uploads/1.pdf',
  name: 'Train.pdf',
  mime: 'application/pdf',
  sizeBytes: 1024,
};
let sizesByPath;
let fileStorage;
let options;

beforeEach(() => {
  sizesByPath = new Map();
  fileStorage = {
    ...createTestServices().fileStorage,
    getSizeBytes: async path => sizesByPath.get(path) ?? null,
    listFiles: async () => [...sizesByPath.keys()],
    download: jest.fn(async ({ path }) => sizesByPath.set(path, document.sizeBytes)),
    remove: async path => sizesByPath.delete(path),
  };
  options = { services: { fileStorage } };
});

async function pickPdf({ services }, file) {
  services.filePicker.pickPdf.mockResolvedValue(file);
  await pressButton('Add a document');
  await pressButton('Choose a PDF');
}

it('downloads the document of an upcoming trip once, to a relative path', async () => {
  await openTripsTab([trip], options);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  expect(fileStorage.download.mock.calls).toMatchObject([[{ path: DOCUMENT_PATH }]]);
});

it('is not ready offline while a download runs', async () => {
  fileStorage.download.mockReturnValue(new Promise(() => {}));

  await openTripsTab([trip], options);

  expect(await screen.findByText('Downloading…')).toBeOnTheScreen();
});

it('removes a download of the wrong size', async () => {
  fileStorage.download.mockImplementation(async ({ path }) => sizesByPath.set(path, 300));

  await openBookings(trip, options);

  await screen.findByText(/Download failed/);
  expect(await screen.findByText('Not ready offline')).toBeOnTheScreen();
  expect(sizesByPath.size).toBe(0);
});

it('downloads a stored file again when its size is wrong', async () => {
  sizesByPath.set(DOCUMENT_PATH, 300);

  await openTripsTab([trip], options);

  await waitFor(() => expect(sizesByPath.get(DOCUMENT_PATH)).toBe(document.sizeBytes));
});

it('retries an interrupted download when the connection returns', async () => {
  fileStorage.download.mockRejectedValueOnce(new Error('Connection reset'));
  const { api } = await openBookings(trip, options);
  await screen.findByText(/Download failed/);
  setConnectivity(api, false);

  setConnectivity(api, true);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

it("downloads a past trip's document only when it is opened", async () => {
  await openBookings(
    buildTrip({ documents: [document], startDate: '2020-04-03', endDate: '2020-04-05' }),
    options,
  );

  await pressButton(/^Boarding pass.*Not on this phone/);

  expect(await screen.findByTestId('pdf')).toHaveProp('uri', `file:///documents/${DOCUMENT_PATH}`);
});

it('removes the file of a document that no longer exists', async () => {
  sizesByPath.set(DOCUMENT_PATH, document.sizeBytes);

  await openTripsTab([buildTrip()], options);

  await waitFor(() => expect(sizesByPath.size).toBe(0));
});

it('opens a document that was attached offline', async () => {
  const app = await openBookings(buildTrip());
  setConnectivity(app.api, false);
  await pickPdf(app, pickedFile);

  await pressButton(/^Train\.pdf/);

  expect(await screen.findByTestId('pdf')).toHaveProp('uri', 'file:///documents/uploads/1.pdf');
});

it('refuses a file over 20 MB before the upload', async () => {
  const app = await openBookings(buildTrip());

  await pickPdf(app, { ...pickedFile, sizeBytes: 20 * 1024 ** 2 + 1 });

  expect(await screen.findByText(/^File too large/)).toBeOnTheScreen();
  expect(app.api.findRequests('POST /files')).toEqual([]);
});

it('offers Settings when access to photos is denied', async () => {
  const { services } = await openBookings(buildTrip());
  services.filePicker.pickImages.mockRejectedValue(new PermissionDeniedError());
  await pressButton('Add a document');
  await pressButton('Choose a photo');

  await pressButton('Settings');

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

it('keeps a typed name when the download finishes', async () => {
  const response = createDeferredResponse();
  fileStorage.download.mockReturnValue(response.promise);
  await openBookings(trip, options);
  await pressButton(/^Boarding pass/);
  await pressButton('More actions');
  await pressButton('Rename');
  await fillFields({ 'Document name': 'Flight out' });

  sizesByPath.set(DOCUMENT_PATH, document.sizeBytes);
  response.resolve();
  await screen.findByTestId('pdf', { includeHiddenElements: true });

  expect(screen.getByLabelText('Document name')).toHaveDisplayValue('Flight out');
});

describe('in the menu of the viewer', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await openBookings(trip, options));
    await pressButton(/^Boarding pass.*On this phone/);
    await pressButton('More actions');
  });

  it('renames the document', async () => {
    await pressButton('Rename');
    await fillFields({ 'Document name': 'Flight out' });

    await pressButton('Save');

    expect(await waitForRequestBody(api, 'PATCH /trips/:id/documents/document-1')).toEqual({
      name: 'Flight out',
    });
  });

  it('deletes the document after a confirmation', async () => {
    await pressButton('Delete document');
    await screen.findByText('Delete “Boarding pass.pdf”?');

    await pressButton('Delete document');

    await waitFor(() =>
      expect(api.findRequests('DELETE /trips/:id/documents/document-1')).toHaveLength(1),
    );
  });
});

import {
  CORRUPT_IMAGE,
  moveAppToForeground,
  nativeModules,
  sendNewIntent,
  setLaunchIntent,
  setPlatform,
  writeExtensionShare,
} from './support/nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createShareReceiver } from '../shares/shareReceiver';
import {
  createContentUri,
  directories,
  readStoredFile,
  writeDeviceFile,
} from './support/fileSystemModule';

const LINKS = [1, 2, 3, 4, 5].map(videoId => `https://www.tiktok.com/@chef/video/${videoId}`);
const [LINK] = LINKS;

async function listShares(receiver) {
  await flushPromises();
  return receiver.listPendingShares();
}

async function listTexts(receiver) {
  return (await listShares(receiver)).map(share => share.text);
}

async function createSubscribedReceiver() {
  const receiver = createShareReceiver();
  await flushPromises();
  const listener = jest.fn();
  return { receiver, listener, unsubscribe: receiver.subscribe(listener) };
}

beforeEach(() => jest.spyOn(console, 'warn').mockReturnValue());

describe('on iOS', () => {
  it('lists nothing before the extension has created the queue', async () => {
    expect(await listShares(createShareReceiver())).toEqual([]);
  });

  it('lists five consecutive shares, oldest first', async () => {
    LINKS.forEach(link => writeExtensionShare('text', link));

    expect(await listTexts(createShareReceiver())).toEqual(LINKS);
  });

  it('decodes text as UTF-8', async () => {
    writeExtensionShare('text', `¡Qué ramen! 🍜 ${LINK}`);

    expect(await listTexts(createShareReceiver())).toEqual([`¡Qué ramen! 🍜 ${LINK}`]);
  });

  it('keeps a share and its id across launches until it is acknowledged', async () => {
    const id = writeExtensionShare('text', LINK);
    await listShares(createShareReceiver());

    expect(await listShares(createShareReceiver())).toEqual([{ id, kind: 'text', text: LINK }]);
  });

  it('removes only the acknowledged share', async () => {
    const [firstId] = LINKS.map(link => writeExtensionShare('text', link));
    const receiver = createShareReceiver();

    await receiver.acknowledgeShare(firstId);

    expect(await listTexts(receiver)).toEqual(LINKS.slice(1));
  });

  it('converts a shared image to a JPEG upload that outlives the share', async () => {
    const id = writeExtensionShare('image', 'HEIC');
    const receiver = createShareReceiver();

    const [{ file }] = await listShares(receiver);
    await receiver.acknowledgeShare(id);

    expect(file).toMatchObject({ path: `uploads/${id}.jpg`, mime: 'image/jpeg', sizeBytes: 12 });
    expect(readStoredFile(file.path)).toBe('JPEG of HEIC');
  });

  it('converts an image once for concurrent listings', async () => {
    writeExtensionShare('image', 'HEIC');
    const receiver = createShareReceiver();

    await Promise.all([receiver.listPendingShares(), receiver.listPendingShares()]);

    expect(nativeModules.ImageResizer.createResizedImage).toHaveBeenCalledTimes(1);
  });

  it('reports a corrupt image as unreadable and still lists later shares', async () => {
    writeExtensionShare('image', CORRUPT_IMAGE);
    writeExtensionShare('text', LINK);

    expect(await listShares(createShareReceiver())).toMatchObject([
      { kind: 'unreadable' },
      { kind: 'text' },
    ]);
  });

  it('notifies a subscriber when the app returns to the foreground', async () => {
    const { listener } = await createSubscribedReceiver();

    moveAppToForeground();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify after unsubscribing', async () => {
    const { listener, unsubscribe } = await createSubscribedReceiver();

    unsubscribe();
    moveAppToForeground();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('receives the text of a cold start', async () => {
    setLaunchIntent({ mimeType: 'text/plain', data: LINK });

    expect(await listTexts(createShareReceiver())).toEqual([LINK]);
  });

  it('receives a warm start once, although the event and the foreground both report it', async () => {
    const { receiver } = await createSubscribedReceiver();

    sendNewIntent({ mimeType: 'text/plain', data: LINK });
    moveAppToForeground();

    expect(await listTexts(receiver)).toEqual([LINK]);
  });

  it('receives the intent of a new activity in a running process', async () => {
    const { receiver } = await createSubscribedReceiver();

    setLaunchIntent({ mimeType: 'text/plain', data: LINK });
    moveAppToForeground();

    expect(await listTexts(receiver)).toEqual([LINK]);
  });

  it('keeps five consecutive shares in order while nothing is subscribed', async () => {
    const receiver = createShareReceiver();

    LINKS.forEach(link => sendNewIntent({ mimeType: 'text/plain', data: link }));

    expect(await listTexts(receiver)).toEqual(LINKS);
  });

  it('notifies a subscriber after the share is queued', async () => {
    const { receiver, listener } = await createSubscribedReceiver();
    listener.mockImplementation(receiver.listPendingShares);

    sendNewIntent({ mimeType: 'text/plain', data: LINK });
    await flushPromises();

    expect(await listener.mock.results[0].value).toHaveLength(1);
  });

  it('receives one image, whose payload is a string', async () => {
    setLaunchIntent({ mimeType: 'image/png', data: createContentUri('1', 'PNG') });

    const [{ file }] = await listShares(createShareReceiver());

    expect(readStoredFile(file.path)).toBe('JPEG of PNG');
  });

  it('receives several images, whose payload is an array', async () => {
    const data = [createContentUri('1', 'first'), createContentUri('2', 'second')];
    setLaunchIntent({ mimeType: 'image/*', data });

    const shares = await listShares(createShareReceiver());

    expect(shares.map(({ file }) => readStoredFile(file.path))).toEqual([
      'JPEG of first',
      'JPEG of second',
    ]);
  });

  it('reports a URI that cannot be opened as unreadable', async () => {
    setLaunchIntent({
      mimeType: 'image/*',
      data: ['content://media/revoked', createContentUri('2', 'PNG')],
    });

    expect(await listShares(createShareReceiver())).toMatchObject([
      { kind: 'unreadable' },
      { kind: 'image' },
    ]);
  });

  it('does not read a file URI', async () => {
    const privatePath = `${directories.documents}/trip-documents/ticket.jpg`;
    writeDeviceFile(privatePath, 'ticket');
    setLaunchIntent({ mimeType: 'image/jpeg', data: `file://${privatePath}` });

    expect(await listShares(createShareReceiver())).toMatchObject([{ kind: 'unreadable' }]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { buildNewPlace, createPlace, savePlaceFromVideo } from '../places/placeRequests.js';
import { app, createUser, sendRequest } from '../support/testApp.js';
import { createList } from './listRequests.js';

let user;

const shareList = async list => (await sendRequest(user, 'PUT', `/lists/${list.id}/share`)).json();
const unshareList = list => sendRequest(user, 'DELETE', `/lists/${list.id}/share`);
const createSharedList = async fields => shareList(await createList(user, fields));
const getPage = (url, headers) => app.inject({ url, headers });

beforeEach(async () => {
  user = await createUser();
});

describe('sharing', () => {
  it('keeps the slug when the request is repeated', async () => {
    const list = await createSharedList();

    expect((await shareList(list)).shareUrl).toBe(`http://localhost:3000/l/${list.shareSlug}`);
  });

  it('leaves the old link revoked when a list is shared again', async () => {
    const list = await createSharedList();
    await unshareList(list);

    const resharedList = await shareList(list);

    expect((await getPage(list.shareUrl)).statusCode).toBe(404);
    expect((await getPage(resharedList.shareUrl)).statusCode).toBe(200);
  });
});

describe('the shared page', () => {
  it("shows the places in the list's order, each with a maps link", async () => {
    const places = [
      await createPlace(user, { name: 'Zinc' }),
      await createPlace(user, { name: 'Alder' }),
    ];
    const list = await createSharedList({ placeIds: places.map(place => place.id) });

    const { body } = await getPage(list.shareUrl);

    expect(body).toMatch(/<bdi>Date night<.*<bdi>Zinc<.*<bdi>Alder</s);
    expect(body).toContain('query=45.517900,-122.661400');
  });

  it('shows markup in names as text', async () => {
    const name = '"><script>alert(1)</script>';
    const place = await createPlace(user, { name });
    const list = await createSharedList({ name, placeIds: [place.id] });

    const { body } = await getPage(list.shareUrl);

    expect(body).not.toContain('<script');
    expect(body).toContain('&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;');
  });

  it('holds no note, address, cuisine, source, email or id', async () => {
    const details = { note: 'Ask for Mia', address: '12 Oak St', cuisine: 'laotian' };
    const place = await savePlaceFromVideo(user, buildNewPlace(details), 'best birria');
    const list = await createSharedList({ placeIds: [place.id] });

    const { body } = await getPage(list.shareUrl);

    const privateTexts = [
      ...Object.values(details),
      'birria',
      'tiktok',
      user.email,
      user.id,
      place.id,
      list.id,
    ];
    expect(body).toContain(place.name);
    expect(privateTexts.filter(text => body.includes(text))).toEqual([]);
  });

  it('is neither cached nor indexed', async () => {
    const { headers } = await getPage((await createSharedList()).shareUrl);

    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  it('has link-preview tags whose image is served', async () => {
    const { body } = await getPage((await createSharedList()).shareUrl);

    const image = await getPage(/og:image" content="([^"]+)"/.exec(body)[1]);

    expect(body).toContain('<meta property="og:title" content="Date night" />');
    expect(image.headers['content-type']).toBe('image/png');
  });

  it("follows the browser's language", async () => {
    const { body } = await getPage((await createSharedList()).shareUrl, {
      'accept-language': 'es-MX,en;q=0.5',
    });

    expect(body).toContain('Lista compartida');
  });

  it('gives private, revoked, unknown and malformed slugs the same 404 page', async () => {
    const revokedList = await createSharedList();
    await unshareList(revokedList);
    const privateList = await createList(user);
    const slugs = [
      revokedList.shareSlug,
      privateList.id,
      '0'.repeat(32),
      '',
      '%00',
      'a/'.repeat(200),
    ];

    const responses = await Promise.all(slugs.map(slug => getPage(`/l/${slug}`)));

    expect(responses[0].body).toContain('List not found');
    for (const { statusCode, body } of responses) {
      expect({ statusCode, body }).toEqual({ statusCode: 404, body: responses[0].body });
    }
  });
});

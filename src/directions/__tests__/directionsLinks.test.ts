import { listDirectionsLinks } from '../directionsLinks';

const PORTLAND = { name: 'Fern & Flint (East)', lat: 45.5, lon: -122.6 };
const SEOUL = { name: '을지면옥', lat: 37.57, lon: 126.99 };

function listLinks(platform, installedSchemes, destination) {
  const canOpenUrl = async url => installedSchemes.includes(url.split(':')[0]);
  return listDirectionsLinks({ platform, canOpenUrl }, destination);
}

it.each([
  ['ios', ['waze'], PORTLAND, ['apple', 'waze']],
  ['android', ['google.navigation', 'geo'], PORTLAND, ['google', 'system']],
  ['android', [], PORTLAND, ['browser']],
  ['ios', ['nmap', 'kakaomap'], PORTLAND, ['apple']],
  ['ios', ['nmap', 'kakaomap'], SEOUL, ['apple', 'naver', 'kakao']],
])('on %s with %j, offers for %j: %j', async (platform, schemes, destination, expectedAppIds) => {
  const links = await listLinks(platform, schemes, destination);

  expect(links.map(link => link.appId)).toEqual(expectedAppIds);
});

it('percent-encodes the name', async () => {
  const [link] = await listLinks('android', ['geo'], PORTLAND);

  expect(link.url).toBe('geo:0,0?q=45.500000,-122.600000(Fern%20%26%20Flint%20%28East%29)');
});

it('routes by address, in the apps that can, when there are no coordinates', async () => {
  const links = await listLinks('ios', ['om'], {
    name: 'Hotel Kawabe',
    address: 'Taito',
    lat: null,
    lon: null,
  });

  expect(links).toEqual([
    { appId: 'apple', url: 'https://maps.apple.com/?daddr=Hotel%20Kawabe%2C%20Taito' },
  ]);
});

import { classifySharedText } from '../classifySharedText';

it.each([
  'https://www.tiktok.com/@chef/video/123?_t=abc',
  'Look at this! https://vm.tiktok.com/ZM-abc/ www.tiktok.com/tiktoklite',
  'HTTPS://WWW.INSTAGRAM.COM/reel/Cabc/?igsh=1',
  'instagram.com/chef/p/Cabc',
  'https://m.youtube.com/shorts/abcdefghijk',
  'youtu.be/abcdefghijk',
])('takes %s as a video link', text => {
  expect(classifySharedText(text)).toBe('videoLink');
});

it.each([
  'https://www.tiktok.com/@chef',
  'https://www.instagram.com/stories/chef/123',
  'https://nottiktok.com/@chef/video/123',
  'Kumo Ramen',
])('takes %s as unsupported', text => {
  expect(classifySharedText(text)).toBe('unsupported');
});

it('takes a day plan as an itinerary although it links to a video', () => {
  const text = '## Day 1\n- Kissa Aoi https://youtu.be/abcdefghijk\n## Day 2\n- Sushi Hayate';

  expect(classifySharedText(text)).toBe('itinerary');
});

it('takes JSON on one line as an itinerary', () => {
  expect(classifySharedText('{"title":"Tokyo","days":[]}')).toBe('itinerary');
});

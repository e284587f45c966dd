import Fastify from 'fastify';
import { readFile } from 'node:fs/promises';
import { getSampleCoverPath, getSampleVideoPath } from '../../../dev/samples/mediaPaths.js';

export const VIDEO_FILE = await readFile(getSampleVideoPath('captionOnly'));
export const COVER_FILE = await readFile(getSampleCoverPath('captionOnly'));

function renderPostPage(
  origin,
  { statusCode = 0, duration = 3, videoPath = 'video.mp4', subtitlePath = 'subtitles.vtt' },
) {
  const itemStruct = {
    desc: 'richest broth in Portland 🍜',
    author: { uniqueId: 'chef' },
    poi: { name: 'Kumo Ramen', city: 'Portland' },
    video: {
      duration,
      playAddr: `${origin}/${videoPath}`,
      cover: `${origin}/cover.jpg`,
      subtitleInfos: [
        { Url: `${origin}/${subtitlePath}`, LanguageCodeName: 'eng-US', Format: 'webvtt' },
      ],
    },
  };
  const data = {
    __DEFAULT_SCOPE__: { 'webapp.video-detail': { statusCode, itemInfo: { itemStruct } } },
  };
  return `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__" type="application/json">${JSON.stringify(data)}</script>`;
}

/** Serves posts on 127.0.0.1 in the page format of TikTok. */
export async function startLoopbackPlatform() {
  const posts = [];
  const server = Fastify({ forceCloseConnections: true });
  server.get('/video.mp4', async () => VIDEO_FILE);
  server.get('/oversized.mp4', (_request, reply) => {
    reply
      .hijack()
      .raw.writeHead(200, { 'content-length': 300 * 1024 * 1024 })
      .write(VIDEO_FILE);
  });
  server.get('/cover.jpg', async () => COVER_FILE);
  server.get(
    '/subtitles.vtt',
    async () => "WEBVTT\n\n00:00.000 --> 00:02.000\nwe're at Kumo Ramen\n",
  );
  server.get('/@chef/video/:id', (request, reply) => {
    const post = posts[request.params.id];
    reply
      .code(post.httpStatus ?? 200)
      .type('text/html')
      .send(renderPostPage(origin, post));
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    publishPost(post = {}) {
      const videoId = String(posts.push(post) - 1);
      return { platform: 'tiktok_like', videoId, url: `${origin}/@chef/video/${videoId}` };
    },
    publishCarousel(videoCount) {
      const url = `${origin}/carousel?videoCount=${videoCount}`;
      return { platform: 'reels_like', videoId: 'carousel', url };
    },
    close: () => server.close(),
  };
}

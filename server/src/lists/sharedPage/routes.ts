import accepts from '@fastify/accepts';
import sharp from 'sharp';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies.js';
import { renderLogo, sendPage } from '../../pages/layout.js';
import { findSharedList, SHARE_PATH_PREFIX } from '../sharing.js';
import { buildListNotFoundPage, buildSharedListPage } from './pages.js';
import { PAGE_TEXTS } from './texts.js';

// The logo, not the list: a messaging app caches the preview image beyond a revocation.
const PREVIEW_IMAGE_PATH = '/assets/link-preview.png';
const PREVIEW_IMAGE_SIZE_PX = 512;

export const sharedPageRoutes: RoutePlugin = async (app, { db, config }) => {
  await app.register(accepts);
  const previewImageUrl = new URL(PREVIEW_IMAGE_PATH, config.PUBLIC_URL).href;
  const logoSvg = Buffer.from(String(renderLogo(PREVIEW_IMAGE_SIZE_PX)));
  const previewImage = await sharp(logoSvg).png().toBuffer();

  app.get(
    // A wildcard, so that a truncated or extended link also gets the not-found page.
    `${SHARE_PATH_PREFIX}*`,
    { config: { isPublic: true }, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    async (request, reply) => {
      const texts = request.language(['en', 'es']) === 'es' ? PAGE_TEXTS.es : PAGE_TEXTS.en;
      const list = await findSharedList(db, request.params['*']);
      return list
        ? sendPage(reply, buildSharedListPage(list, texts, previewImageUrl))
        : sendPage(reply.status(404), buildListNotFoundPage(texts));
    },
  );

  app.get(
    PREVIEW_IMAGE_PATH,
    { config: { isPublic: true }, schema: { hide: true } },
    (_request, reply) =>
      reply.type('image/png').header('cache-control', 'public, max-age=86400').send(previewImage),
  );
};

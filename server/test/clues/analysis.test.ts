import { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  getSampleCoverPath,
  getSampleScreenshotPath,
  getSampleVideoPath,
} from '../../dev/samples/mediaPaths.js';
import { SAMPLE_POSTS } from '../../dev/samples/posts.js';
import { addMediaCommands } from '../../src/cli/mediaCommands.js';
import { POCKETSPHINX_EXECUTABLE } from '../../src/clues/executables.js';
import { mediaSettingsSchema } from '../../src/clues/mediaSettings.js';
import { createTextRecognizer } from '../../src/clues/ocr/textRecognizer.js';
import { EMPTY_CLUES, isDecisive } from '../../src/sources/analysis/analysis.js';
import { analyzeCaption } from '../../src/sources/analysis/analyzeCaption.js';
import { analyzeImage } from '../../src/sources/analysis/analyzeImage.js';
import { analyzeVideo } from '../../src/sources/analysis/analyzeVideo.js';
import { skipUnlessInstalled } from '../support/executables.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { databaseUrl, db, logger } from '../support/testDatabase.js';
import { encodeVideo } from './support/videoFiles.js';

const settings = mediaSettingsSchema.parse(process.env);
const textRecognizer = createTextRecognizer(settings);
const context = { db, logger, settings, textRecognizer, savedCities: [] };
const failingRecognizer = { recognizeText: () => Promise.reject(new Error('OCR process exited')) };

beforeAll(() => importSampleIndex(db));
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});
afterAll(() => textRecognizer.close());

const getTopNames = ({ match }) => match.mentions.map(mention => mention.candidates[0].name);

function analyzeSample(name, { clues, ...overrides } = {}) {
  const captionClues = { ...EMPTY_CLUES, caption: SAMPLE_POSTS[name].caption, ...clues };
  return analyzeVideo({ ...context, ...overrides }, getSampleVideoPath(name), captionClues);
}

describe('analyzeCaption', () => {
  const analyzeMetadata = metadata =>
    analyzeCaption(context, {
      caption: '',
      subtitles: '',
      locationHints: [],
      cover: null,
      ...metadata,
    });

  it('is decisive when the caption names the venue', async () => {
    const { match } = await analyzeMetadata({ caption: SAMPLE_POSTS.captionOnly.caption });

    expect(isDecisive(match)).toBe(true);
  });

  it('is not decisive when the caption announces more places than it names', async () => {
    const { match } = await analyzeMetadata({
      caption: 'top 3 ramen spots in Portland, starting at @kumoramen',
    });

    expect(isDecisive(match)).toBe(false);
  });

  it('records subtitles as the origin of the transcript', async () => {
    const { clues } = await analyzeMetadata({ subtitles: 'hello' });

    expect(clues).toMatchObject({ transcript: 'hello', transcriptOrigin: 'subtitles' });
  });

  it('makes the thumbnail from the cover', async () => {
    const { thumbnail } = await analyzeMetadata({
      cover: await readFile(getSampleCoverPath('recipe')),
    });

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      width: 360,
      height: 540,
    });
  });

  it('succeeds without a thumbnail when the cover is corrupt', async () => {
    expect((await analyzeMetadata({ cover: Buffer.from('403') })).thumbnail).toBeNull();
  });
});

describe('analyzeImage', () => {
  it.each([
    ['clearVenue', 'needs_review', ["Luigi's"]],
    ['ambiguousVenue', 'needs_correction', ['Butter Lane Bakery']],
    ['noVenue', 'no_place', []],
  ])('gives the sample %s the status %s', async (name, status, expectedNames) => {
    const analysis = await analyzeImage(context, await readFile(getSampleScreenshotPath(name)));

    expect([analysis.match.status, getTopNames(analysis)]).toEqual([status, expectedNames]);
  });

  it('records a failure of the whole-frame pass', async () => {
    const recognizeText = vi
      .fn(failingRecognizer.recognizeText)
      .mockResolvedValueOnce(['so fluffy']);
    const imageFile = await readFile(getSampleScreenshotPath('noVenue'));

    const analysis = await analyzeImage(
      { ...context, textRecognizer: { recognizeText } },
      imageFile,
    );

    expect(analysis.failedChannels).toEqual(['ocr']);
  });

  it('rejects a truncated file as unreadable', async () => {
    const truncatedFile = (await readFile(getSampleScreenshotPath('noVenue'))).subarray(0, 2000);

    await expect(analyzeImage(context, truncatedFile)).rejects.toMatchObject({
      code: 'unreadable_media',
    });
  });
});

describe('analyzeVideo', () => {
  beforeEach(testContext => skipUnlessInstalled(testContext, 'ffmpeg', 'ffprobe'));

  it('finds a venue that is on screen for 1.5 s', async () => {
    const { match } = await analyzeSample('onScreenOnly');

    expect(match.mentions).toMatchObject([
      { isConfident: true, candidates: [{ name: 'Little Fold' }] },
    ]);
  });

  it('finds each venue of a list once, in order', async () => {
    expect(getTopNames(await analyzeSample('topList'))).toEqual([
      'Tacos El Faro',
      'La Milpa Verde',
      'Birria Don Beto',
      'Casa Sol',
    ]);
  });

  it('finds no venue in a recipe', async () => {
    expect(await analyzeSample('recipe')).toMatchObject({
      match: { status: 'no_place' },
      failedChannels: [],
    });
  });

  it('rejects a corrupt file as unreadable', async () => {
    await expect(analyzeSample('corrupt')).rejects.toMatchObject({ code: 'unreadable_media' });
  });

  it('rejects a file with a valid header and corrupt frames as unreadable', async () => {
    const path = await encodeVideo(
      '-i',
      getSampleVideoPath('recipe'),
      '-c',
      'copy',
      '-bsf:v',
      'noise=amount=1',
    );

    await expect(analyzeVideo(context, path)).rejects.toMatchObject({ code: 'unreadable_media' });
  });

  it("keeps the caption's result when ffmpeg is missing", async () => {
    vi.stubEnv('PATH', '/missing');

    expect(await analyzeSample('ambiguousChain')).toMatchObject({
      match: { status: 'needs_correction' },
      failedChannels: ['ocr', 'speech'],
    });
  });

  it('offers both branches of a chain', async () => {
    const { match } = await analyzeSample('ambiguousChain');

    expect(match.mentions).toMatchObject([
      { isConfident: false, candidates: [{ name: 'Casa Sol' }, { name: 'Casa Sol' }] },
    ]);
  });

  it('does not read a video over 10 minutes', async () => {
    const path = await encodeVideo(
      '-itsscale',
      '200',
      '-i',
      getSampleVideoPath('topList'),
      '-c',
      'copy',
    );

    expect((await analyzeVideo(context, path)).clues).toEqual(EMPTY_CLUES);
  });

  it('does not transcribe a video that has subtitles', async () => {
    const onStep = vi.fn();

    await analyzeSample('spokenOnly', {
      onStep,
      clues: { transcript: 'hello', transcriptOrigin: 'subtitles' },
    });

    expect(onStep).not.toHaveBeenCalledWith('transcribing');
  });

  describe('with speech', () => {
    beforeEach(testContext => skipUnlessInstalled(testContext, POCKETSPHINX_EXECUTABLE));

    it('finds a spoken venue and city, without being confident', async () => {
      const analysis = await analyzeSample('spokenOnly', { clues: { caption: '' } });

      expect([analysis.match.status, getTopNames(analysis)]).toEqual([
        'needs_correction',
        ['Golden Spoon Diner'],
      ]);
    });

    it('keeps the spoken names when OCR fails', async () => {
      expect(
        await analyzeSample('spokenOnly', { textRecognizer: failingRecognizer }),
      ).toMatchObject({
        failedChannels: ['ocr'],
        clues: {
          transcript: 'we are at Golden Spoon Diner in Portland',
          transcriptOrigin: 'speech_recognition',
        },
      });
    });
  });

  it('keeps the on-screen text when speech recognition fails', async () => {
    const analysis = await analyzeSample('spokenOnly', {
      settings: { ...settings, POCKETSPHINX_MODEL_DIRECTORY: '/missing' },
    });

    expect(analysis).toMatchObject({
      failedChannels: ['speech'],
      clues: { ocrText: 'so fluffy\nworth the wait' },
    });
  });
});

describe('analyze-media', () => {
  it("prints a file's prediction as one line of JSON", async () => {
    vi.stubEnv('DATABASE_URL', databaseUrl);
    const log = vi.spyOn(console, 'log').mockReturnValue();
    const program = new Command();
    addMediaCommands(program);

    await program.parseAsync(['analyze-media', getSampleScreenshotPath('clearVenue')], {
      from: 'user',
    });

    expect(log.mock.calls.map(([line]) => JSON.parse(line))).toMatchObject([
      {
        id: 'screenshot-clearVenue.jpg',
        status: 'needs_review',
        mentions: [{ isConfident: true }],
        clues: { caption: '' },
      },
    ]);
  });
});

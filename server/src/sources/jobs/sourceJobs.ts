import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { runInTemporaryDirectory } from '../../clues/temporaryDirectory.js';
import type { VideoLink } from '../../clues/videoLinks.js';
import type { WorkerDependencies } from '../../dependencies.js';
import { readFileContent, saveFile } from '../../files/files.js';
import { listSavedCities } from '../../places/readPlaces.js';
import { isDecisive, type Analysis, type AnalysisContext } from '../analysis/analysis.js';
import { analyzeCaption } from '../analysis/analyzeCaption.js';
import { analyzeImage } from '../analysis/analyzeImage.js';
import { analyzeVideo } from '../analysis/analyzeVideo.js';
import { deleteSourceIfDuplicate } from '../duplicates.js';
import {
  publishResult,
  recordHeartbeat,
  updateSource,
  type AnalysisChanges,
  type Attempt,
} from './attempts.js';
import { startSourceJob, type SourceJobName } from './sourceQueue.js';

type SourceJob = (dependencies: WorkerDependencies, attempt: Attempt) => Promise<void>;

async function createAnalysisContext(
  { db, logger, config, textRecognizer }: WorkerDependencies,
  attempt: Attempt,
): Promise<AnalysisContext> {
  return {
    db,
    logger: logger.child({ sourceId: attempt.id }),
    settings: config,
    textRecognizer,
    savedCities: await listSavedCities(db, attempt.userId),
    onStep: step => updateSource(db, attempt, { step }),
  };
}

async function resolveVideoLink(
  { db, videoFetcher }: WorkerDependencies,
  attempt: Attempt,
): Promise<VideoLink> {
  const { platform, videoId, url } = attempt;
  assert(url && platform && platform !== 'other', `Source id=${attempt.id} has no video link`);
  if (videoId) return { platform, videoId, url };

  const link = await videoFetcher.resolveShortLink({ platform, videoId: null, url });
  await updateSource(db, attempt, link, tx => deleteSourceIfDuplicate(tx, attempt, link));
  return link;
}

/** A source without a thumbnail is still usable, so a failing file store does not fail the job. */
async function saveThumbnail(
  { db, fileStore, logger }: WorkerDependencies,
  attempt: Attempt,
  content: Buffer | null,
): Promise<string | null> {
  if (!content || !(await recordHeartbeat(db, attempt))) return null;

  try {
    const file = {
      userId: attempt.userId,
      key: randomUUID(),
      mime: 'image/jpeg',
      content,
    } as const;
    return (await saveFile(db, fileStore, file)).key;
  } catch (error) {
    logger.error({ err: error, sourceId: attempt.id }, 'Cannot save the thumbnail');
    return null;
  }
}

async function prepareChanges(
  dependencies: WorkerDependencies,
  attempt: Attempt,
  { clues, match, thumbnail }: Analysis,
): Promise<AnalysisChanges> {
  const thumbnailKey =
    attempt.thumbnailKey ?? (await saveThumbnail(dependencies, attempt, thumbnail));
  return { clues, match, thumbnailKey };
}

async function publishAnalysis(
  dependencies: WorkerDependencies,
  attempt: Attempt,
  analysis: Analysis,
): Promise<void> {
  const changes = await prepareChanges(dependencies, attempt, analysis);
  const errorCode = analysis.failedChannels.length > 0 ? 'processing_failed' : null;
  await publishResult(dependencies.db, attempt, changes, errorCode);
}

const runCaptionJob: SourceJob = async (dependencies, attempt) => {
  const link = await resolveVideoLink(dependencies, attempt);
  const metadata = await dependencies.videoFetcher.fetchMetadata(link);
  const analysis = await analyzeCaption(
    await createAnalysisContext(dependencies, attempt),
    metadata,
  );
  if (isDecisive(analysis.match)) return publishAnalysis(dependencies, attempt, analysis);

  const changes = await prepareChanges(dependencies, attempt, analysis);
  await updateSource(dependencies.db, attempt, changes, tx =>
    startSourceJob(tx, attempt.id, 'analyze_video', { step: 'waiting_for_video' }),
  );
};

const runVideoJob: SourceJob = async (dependencies, attempt) => {
  const captionClues = attempt.clues;
  assert(captionClues, `Source id=${attempt.id} has no caption clues`);
  const link = await resolveVideoLink(dependencies, attempt);
  const context = await createAnalysisContext(dependencies, attempt);
  const analysis = await runInTemporaryDirectory(async directory => {
    const videoPath = await dependencies.videoFetcher.downloadVideo(link, directory);
    return videoPath ? analyzeVideo(context, videoPath, captionClues) : null;
  });

  // Without a usable video, the caption's result stands.
  if (analysis) await publishAnalysis(dependencies, attempt, analysis);
  else await publishResult(dependencies.db, attempt, {}, null);
};

const runScreenshotJob: SourceJob = async (dependencies, attempt) => {
  const { userId, imageKey } = attempt;
  assert(imageKey, `Source id=${attempt.id} has no imageKey`);
  const image = await readFileContent(dependencies.fileStore, { userId, key: imageKey });
  const analysis = await analyzeImage(await createAnalysisContext(dependencies, attempt), image);
  await publishAnalysis(dependencies, attempt, analysis);
};

export const SOURCE_JOBS: Record<SourceJobName, SourceJob> = {
  analyze_caption: runCaptionJob,
  analyze_video: runVideoJob,
  analyze_screenshot: runScreenshotJob,
};

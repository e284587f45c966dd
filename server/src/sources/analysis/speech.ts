import type { VideoFile } from '../../clues/ffmpeg.js';
import { excerptTranscript } from '../../clues/speech/excerptTranscript.js';
import { transcribeSpeech } from '../../clues/speech/transcribeSpeech.js';
import type { ExpectedNames } from '../../clues/speech/vocabulary.js';
import { listCoveredCityNames, listVenueNames } from '../../venues/areas.js';
import { addChannelClues, type AnalysisContext, type MatchedClues } from './analysis.js';

const MAX_CITY_NAME_COUNT = 100;
const MAX_VENUE_NAME_COUNT = 40_000;

/** Transcribes with the venue names of the video's area, after a pass for the area if it is unknown. */
async function addTranscript(
  context: AnalysisContext,
  previous: MatchedClues,
  video: VideoFile,
): Promise<MatchedClues> {
  const { db, settings, savedCities } = context;
  const transcribeWithNames = (names: ExpectedNames): Promise<MatchedClues> =>
    addChannelClues(context, previous, 'speech', async () => ({
      transcript: await transcribeSpeech(video, names, settings.POCKETSPHINX_MODEL_DIRECTORY),
      transcriptOrigin: 'speech_recognition',
    }));

  const cityNames = await listCoveredCityNames(db, MAX_CITY_NAME_COUNT);
  const located = previous.match.area?.isCovered
    ? previous
    : await transcribeWithNames({ cityNames, venueNames: [] });
  const center = located.match.area ?? savedCities[0];
  if (!center || located.failedChannels.includes('speech')) return located;

  const venueNames = await listVenueNames(db, center, MAX_VENUE_NAME_COUNT);
  return venueNames.length > 0 ? transcribeWithNames({ cityNames, venueNames }) : located;
}

/** Adds the names that the video's speech holds. */
export async function addSpeech(
  context: AnalysisContext,
  previous: MatchedClues,
  video: VideoFile,
): Promise<MatchedClues> {
  await context.onStep?.('transcribing');
  const { clues, match, failedChannels } = await addTranscript(context, previous, video);
  const transcript = excerptTranscript(clues.transcript, match.matchedTexts);
  return transcript
    ? { clues: { ...clues, transcript }, match, failedChannels }
    : { ...previous, failedChannels };
}

import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  type VideoCodec,
} from 'mediabunny';
import { isVideoTooLong } from '../../src/contract/media';
import {
  createUnsupportedMediaError,
  createVideoTooLongError,
  isParserError,
} from './errors';
import type { MediaProperties } from './tables';

const VIDEO_CODECS: (VideoCodec | null)[] = ['avc', 'hevc', 'vp9', 'av1'];
const BUFFER_BYTE_COUNT = 1024 * 1024;

/** The longer of the timeline and of any track's samples, which an edit list can hide. */
async function measureDurationSec(input: Input): Promise<number> {
  const durations = [await input.computeDuration()];
  for (const track of await input.getTracks()) {
    const { packetCount, averagePacketRate } = await track.computePacketStats();
    if (packetCount > 0) {
      durations.push(packetCount / averagePacketRate);
    }
  }
  return Math.max(...durations);
}

/** Copies one video and one audio track without decoding. Tags and data tracks, which hold locations, are dropped. */
async function remuxVideo(input: Input, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(outputPath, { chunkSize: BUFFER_BYTE_COUNT }),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some(track => track.isVideoTrack())) {
    throw createUnsupportedMediaError('has a video track that MP4 cannot hold');
  }
  await conversion.execute();
}

async function convertInput(
  input: Input,
  outputPath: string,
): Promise<MediaProperties> {
  const durationSec = await measureDurationSec(input);
  if (isVideoTooLong(durationSec)) {
    throw createVideoTooLongError();
  }
  const track = await input.getPrimaryVideoTrack();
  if (
    !track ||
    durationSec === 0 ||
    !VIDEO_CODECS.includes(await track.getCodec())
  ) {
    throw createUnsupportedMediaError(
      `has no video track in ${VIDEO_CODECS.join(', ')}`,
    );
  }
  await remuxVideo(input, outputPath);
  return {
    kind: 'video',
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    videoSec: Math.max(1, Math.round(durationSec)),
  };
}

/** Writes an MP4 without metadata, unless the video is too long. */
export async function convertVideo(
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM],
    source: new FilePathSource(inputPath, { maxCacheSize: BUFFER_BYTE_COUNT }),
  });
  try {
    return await convertInput(input, outputPath);
  } catch (error) {
    if (!isParserError(error)) {
      throw error;
    }
    throw createUnsupportedMediaError(
      'is not a readable JPEG, PNG, WebP, MP4, QuickTime or WebM file',
    );
  } finally {
    input.dispose();
  }
}

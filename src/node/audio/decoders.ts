import {
  AudioSampleSink,
  EncodedPacketSink,
  PCM_AUDIO_CODECS,
  type AudioCodec,
  type InputAudioTrack,
} from 'mediabunny';
import { SAMPLE_RATE } from '../../recognition';
import { withoutLogging } from './without-logging';

export interface Block {
  channelData: Float32Array[];
  sampleRate: number;
}

type Decoded = Block & { errors: { message: string }[] };

export interface PacketDecoder {
  decodeFrames(packets: Uint8Array[]): Decoded | Promise<Decoded>;
  free(): void;
}

/** Between 5 and 25 seconds, by codec. */
const PACKETS_A_BATCH = 256;

async function whenReady(decoder: PacketDecoder & { ready: Promise<void> }): Promise<PacketDecoder> {
  await decoder.ready;
  return decoder;
}

// Each is loaded when a file needs it, to keep start-up short.
const DECODERS: Partial<Record<AudioCodec, (config: AudioDecoderConfig) => Promise<PacketDecoder>>> = {
  mp3: async () => whenReady(new (await import('mpg123-decoder')).MPEGDecoder()),
  flac: async () => whenReady(new (await import('@wasm-audio-decoders/flac')).FLACDecoder()),
  aac: async (config) => (await import('./aac')).aacDecoder(config),
  // Opus decodes straight to one channel at the model's rate.
  opus: async () => whenReady(new (await import('opus-decoder')).OpusDecoder({ channels: 1, sampleRate: SAMPLE_RATE })),
};

async function* pcmBlocks(track: InputAudioTrack): AsyncGenerator<Block> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const channelData = Array.from({ length: sample.numberOfChannels }, (_, planeIndex) => {
      const channel = new Float32Array(sample.numberOfFrames);
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
      return channel;
    });
    sample.close();
    yield { channelData, sampleRate: sample.sampleRate };
  }
}

async function* packetBatches(track: InputAudioTrack): AsyncGenerator<Uint8Array[]> {
  const batch: Uint8Array[] = [];
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    if (batch.push(data) === PACKETS_A_BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function* compressedBlocks(track: InputAudioTrack, open: () => Promise<PacketDecoder>): AsyncGenerator<Block> {
  // What the encoder put before the recording has negative times.
  let paddingSeconds = Math.max(0, -(await track.getFirstTimestamp()));
  const decoder = await open();
  try {
    for await (const batch of packetBatches(track)) {
      const { channelData, sampleRate, errors } = await withoutLogging(() => decoder.decodeFrames(batch));
      if (errors[0]) throw new Error(errors[0].message);
      const start = Math.round(paddingSeconds * sampleRate);
      paddingSeconds = 0;
      yield { channelData: channelData.map((channel) => channel.subarray(start)), sampleRate };
    }
  } finally {
    decoder.free();
  }
}

/** The track's sound, a block at a time, or null if there is no decoder for its codec. */
export async function decodeTrack(track: InputAudioTrack): Promise<AsyncGenerator<Block> | null> {
  const [codec, config] = await Promise.all([track.getCodec(), track.getDecoderConfig()]);
  if (!codec || !config) return null;
  if (PCM_AUDIO_CODECS.some((pcm) => pcm === codec)) return pcmBlocks(track);
  const open = DECODERS[codec];
  return open ? compressedBlocks(track, () => open(config)) : null;
}

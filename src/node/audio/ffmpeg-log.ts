/** What FFmpeg found out about a file. */
export interface FileFacts {
  /** Such as `wav` or `mp3`. Absent if it is no known container. */
  container?: string;
  /** Of the first audio track, as is the rate. Absent if there is none. */
  codec?: string;
  sampleRate?: number;
  /** From the header. A file that was written to a pipe, or by a browser, gives none. */
  seconds?: number;
  /** The header gave no length, so `seconds` is the file's size over the bit rate at its start. */
  isEstimated?: boolean;
  hasNoDecoder?: boolean;
  /** The container ends within one of its parts. */
  endsEarly?: boolean;
  /** A damaged Ogg page or WebM cluster, a second or more of sound, was left out. */
  hasBadStretch?: boolean;
  /** Packets that could not be decoded and were left out. */
  badPackets: number;
  /** How far the run got. */
  secondsRead?: number;
}

function secondsAfter(label: RegExp, line: string): number | undefined {
  const clock = new RegExp(`${label.source}(\\d+):(\\d\\d):(\\d\\d\\.\\d+)`).exec(line);
  return clock?.slice(1).reduce((sum, part) => sum * 60 + Number(part), 0);
}

/** Adds what one line of FFmpeg's log says. A file's own tags are logged too, but indented by four spaces or more. */
export function readLogLine(facts: FileFacts, line: string): void {
  if (line.startsWith('    ')) return;
  facts.container ??= /^Input #0, (\w+)/.exec(line)?.[1];
  facts.seconds ??= secondsAfter(/^ {2}Duration: /, line);
  facts.secondsRead = secondsAfter(/^size=.* time=/, line) ?? facts.secondsRead;
  const track = /^ {2}Stream #0:\d+.*?: Audio: (\w+)(?:.*?, (\d+) Hz)?/.exec(line);
  if (track && !facts.codec) {
    facts.codec = track[1];
    facts.sampleRate = track[2] ? Number(track[2]) : undefined;
  }
  facts.isEstimated ||= line.includes('Estimating duration from bitrate');
  facts.hasNoDecoder ||= /^Decoder \(codec \w+\) not found/.test(line);
  facts.endsEarly ||= line.includes('File ended prematurely');
  facts.hasBadStretch ||= /^\[ogg .*CRC mismatch|^\[matroska.* at (pos|0x)/.test(line);
  if (line.startsWith('Error while decoding stream')) facts.badPackets++;
}

import { DEFAULT_RECITER, type ReciterId } from '../media/reciters';

const everyAyah = (folder: string) => `https://everyayah.com/data/${folder}/`;

/** Each is a folder of SSSAAA.mp3 files, recited in Hafs. */
export const DEFAULT_UPSTREAMS: Record<ReciterId, string> = {
  alafasy: everyAyah('Alafasy_128kbps'),
  husary: everyAyah('Husary_128kbps'),
  'husary-muallim': everyAyah('Husary_Muallim_128kbps'),
  minshawi: everyAyah('Minshawy_Murattal_128kbps'),
  'abdul-basit': everyAyah('Abdul_Basit_Murattal_192kbps'),
};

export interface UpstreamOptions {
  /** The default reciter's. */
  upstream: string;
  reciterUpstream?: Partial<Record<ReciterId, string>>;
}

export function upstreamOf(reciter: ReciterId, { upstream, reciterUpstream }: UpstreamOptions): string {
  return reciterUpstream?.[reciter] ?? (reciter === DEFAULT_RECITER ? upstream : DEFAULT_UPSTREAMS[reciter]);
}

/** `husary-muallim` is Husary's slow recitation for teaching. */
export const RECITER_IDS = ['alafasy', 'husary', 'husary-muallim', 'minshawi', 'abdul-basit'] as const;
export type ReciterId = (typeof RECITER_IDS)[number];

export const DEFAULT_RECITER = 'alafasy' satisfies ReciterId;

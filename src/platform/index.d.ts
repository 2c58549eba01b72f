// Metro picks index.native.ts or index.web.ts. This tells the type checker what both give.
import type { Platform } from './types';

export declare function openPlatform(): Promise<Platform>;

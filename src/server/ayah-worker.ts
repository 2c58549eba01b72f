// The program that `ayah-pool.ts` starts.
import { worker } from 'workerpool';
import { alignAyah, load } from './align-ayah';

worker({ alignAyah, load });

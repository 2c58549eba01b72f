// The program that `ayah-pool.ts` starts.
import { worker } from 'workerpool';
import { ayahTasks, load } from './ayah-tasks';

worker({ ...ayahTasks, load });

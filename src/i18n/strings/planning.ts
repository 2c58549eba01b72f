import { translated } from '../translated';

export const planning = translated({
  en: {},
  ar: {},
  ur: {},
  id: {},
});

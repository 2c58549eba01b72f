import { translated } from '../translated';

export const teaching = translated({
  en: {},
  ar: {},
  ur: {},
  id: {},
});

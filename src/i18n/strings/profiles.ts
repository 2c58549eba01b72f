import { translated } from '../translated';

export const profiles = translated({
  en: {},
  ar: {},
  ur: {},
  id: {},
});

import { translated } from '../translated';

export const backup = translated({
  en: {},
  ar: {},
  ur: {},
  id: {},
});

import { translated } from '../translated';

export const report = translated({
  en: {},
  ar: {},
  ur: {},
  id: {},
});

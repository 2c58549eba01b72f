/** The English keys, with each `_one` and `_other` pair replaced by the plural forms of another language. */
type Translation<English, Form extends string> = {
  [
    Key in keyof English as Key extends `${infer Name}_other` ? `${Name}_${Form}` : Exclude<Key, `${string}_one`>
  ]: English[Key] extends string ? string : Translation<English[Key], Form>;
};

interface Area<English> {
  en: English;
  ar: NoInfer<Translation<English, 'zero' | 'one' | 'two' | 'few' | 'many' | 'other'>>;
  ur: NoInfer<Translation<English, 'one' | 'other'>>;
  id: NoInfer<Translation<English, 'other'>>;
}

/** One area's strings in every language. A missing or stray key, or plural form, fails the type check. */
export const translated = <const English>(area: Area<English>) => area;

import type en from './locales/en';

type PluralForm = 'one' | 'other';

type KeysOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? Name extends `${infer Singular}_${PluralForm}`
      ? Singular
      : Name
    : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

/** English is the source: the other languages must have exactly its keys. */
export type Texts = typeof en;
export type TextKey = KeysOf<Texts>;
export type TextParams = Record<string, string | number>;

/** A sentence that is not yet in any language. Whoever shows it translates it. */
export interface Text {
  key: TextKey;
  params?: TextParams;
}

export function text(key: TextKey, params?: TextParams): Text {
  return params ? { key, params } : { key };
}

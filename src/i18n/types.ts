import type { en } from './en';

type Catalogs = typeof en;

/** Chinese has a single plural form, so it needs no `_one` keys. */
type WithoutSingulars<Catalog> = {
  [Key in keyof Catalog as Exclude<Key, `${string}_one`>]: WithoutSingulars<Catalog[Key]>;
};

/** A translated catalog must have every key of the English one. */
export type Translation<Namespace extends keyof Catalogs> = WithoutSingulars<Catalogs[Namespace]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Catalogs;
  }
}

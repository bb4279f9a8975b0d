/** Spanish and French have a plural form for whole millions: "1 000 000 de clients". */
type ManyForm<Key> = Key extends `${infer Base}_other` ? `${Base}_many` : never;

/** The English keys and no others, so that a missing or stray sentence fails the type check. */
export type Translation<English> = {
  [Key in keyof English as Key | ManyForm<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

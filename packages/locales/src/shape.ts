type PluralForm = "one" | "few" | "many" | "other";

/** A language file with English's keys. Plural keys may add the forms that Russian needs. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
} & {
  [Key in keyof English as Key extends `${infer Stem}_other`
    ? `${Stem}_${"few" | "many"}`
    : never]?: string;
};

export type KeysOf<Tree> = Tree extends unknown
  ? {
      [Key in keyof Tree & string]: Tree[Key] extends string
        ? Key extends `${infer Stem}_${PluralForm}`
          ? Stem
          : Key
        : `${Key}.${KeysOf<Tree[Key]>}`;
    }[keyof Tree & string]
  : never;

/** Every area's entries for one pooled section, such as `errors`. */
export type Pooled<Areas, Section extends string> = {
  [Area in keyof Areas]: Areas[Area] extends Record<Section, infer Entries> ? Entries : never;
}[keyof Areas];

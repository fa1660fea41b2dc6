/** What the trade writes after a port's name in place of its country, as in "Houston, TX". */
const QUALIFIERS: Record<string, string> = {
  AE: "uae",
  AU: "nsw nt qld sa tas vic wa",
  CA: "bc nb nl ns on qc",
  CN: "prc",
  GB: "uk",
  SA: "ksa",
  US: "usa usg usec uswc ak al ca ct de fl ga hi la ma md me ms nc nh nj ny or pa ri sc tx va wa",
  ZA: "rsa",
};

/** The codes of the countries that a lower-case word may mean: as a code, a short name or a state. */
export function countriesCalled(word: string): string[] {
  const named = Object.keys(QUALIFIERS).filter((code) =>
    QUALIFIERS[code]!.split(" ").includes(word),
  );
  return [...named, word.toUpperCase()];
}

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

/** Whether a lower-case word is a country's code, its short name or one of its states. */
export function standsForCountry(word: string, countryCode: string): boolean {
  return ` ${countryCode.toLowerCase()} ${QUALIFIERS[countryCode] ?? ""} `.includes(` ${word} `);
}

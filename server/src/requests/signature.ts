/**
 * A Bloom filter of a text's runs of three characters, spread over a few integer columns of the
 * board's indexes. A search skips nearly every row on these bits alone, without reading its text,
 * and works the same on SQLite and PostgreSQL with no extension. Changing it needs a migration.
 */

export const SIGNATURE_COLUMNS = ["s0", "s1", "s2", "s3", "s4", "s5", "s6", "s7"] as const;

export type Signature = Record<(typeof SIGNATURE_COLUMNS)[number], number>;

/** Few enough for a JavaScript number to hold exactly. */
const BITS_PER_COLUMN = 47;
const BITS = BITS_PER_COLUMN * SIGNATURE_COLUMNS.length;

function bitOf(text: string, at: number): number {
  let hash = 0;
  for (let offset = 0; offset < 3; offset++) {
    hash = Math.imul(hash ^ text.charCodeAt(at + offset), 0x9e3779b1);
  }
  return (hash >>> 12) % BITS;
}

/** If one text holds another, its signature has all of the other's bits. */
export function signatureOf(texts: string[]): Signature {
  const bits = new Set<number>();
  for (const text of texts) {
    // No search term has a space but at its start, so such runs would only fill the filter.
    for (const word of text.split(/(?= )/)) {
      for (let at = 0; at + 3 <= word.length; at++) bits.add(bitOf(word, at));
    }
  }
  const signature: Signature = { s0: 0, s1: 0, s2: 0, s3: 0, s4: 0, s5: 0, s6: 0, s7: 0 };
  for (const bit of bits) {
    const column = SIGNATURE_COLUMNS[Math.floor(bit / BITS_PER_COLUMN)]!;
    signature[column] += 2 ** (bit % BITS_PER_COLUMN);
  }
  return signature;
}

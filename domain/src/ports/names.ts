/** Letters that Unicode does not take apart into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};

const PLAIN = /^[a-z]+( [a-z]+)*$/;

/** A name as lower-case words, without accents or punctuation: "Sept-Îles" is "sept iles". */
export function foldName(name: string): string {
  const lower = name.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'`´ʻʼ‘’]/g, "")
    .replace(/[æðđıłøœßþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, " ")
    .trim();
}

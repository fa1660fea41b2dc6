import { getRandomValues } from "expo-crypto";

/**
 * A random UUID, version 4. It is built from random bytes because a browser withholds
 * `randomUUID` from a page that a company serves over plain HTTP.
 */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte, index) => {
    const marked = index === 6 ? 0x40 | (byte & 0x0f) : index === 8 ? 0x80 | (byte & 0x3f) : byte;
    return ([4, 6, 8, 10].includes(index) ? "-" : "") + marked.toString(16).padStart(2, "0");
  }).join("");
}

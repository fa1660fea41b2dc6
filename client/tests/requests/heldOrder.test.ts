import { expect, test } from "vitest";
import { holdOrder } from "@/requests/heldOrder";

test.each([
  ["new rows on top wait", "xyabc", "abc", 2],
  ["a new row in the middle waits", "axbc", "abc", 1],
  ["an older page is added below", "abcde", "abcde", 0],
  ["a row that no longer matches stays", "ac", "abc", 0],
  ["a row that moves keeps its place", "cab", "abc", 0],
])("%s", (_name, latest, ids, waiting) => {
  expect(holdOrder([..."abc"], [...latest])).toEqual({ ids: [...ids], waiting });
});

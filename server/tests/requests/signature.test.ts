import { requestSchema } from "@maritime/domain/requests/request";
import { searchTerms, searchText } from "@maritime/domain/requests/search";
import fc from "fast-check";
import { expect, test } from "vitest";
import { SIGNATURE_COLUMNS, signatureOf } from "../../src/requests/signature";
import { pump } from "./board";

test("the signature never turns away a request that its text matches", () => {
  const prose = fc.string({ unit: fc.constantFrom(..."abcO16- .ä泵"), maxLength: 60, size: "max" });
  fc.assert(
    fc.property(prose, fc.nat(60), fc.nat(12), (description, from, length) => {
      const text = searchText(requestSchema.parse(pump({ description })), undefined);
      const terms = searchTerms(description.slice(from, from + length)).filter((term) =>
        text.includes(term),
      );
      const [held, wanted] = [signatureOf([text]), signatureOf(terms)];
      for (const column of SIGNATURE_COLUMNS) {
        expect(BigInt(held[column]) & BigInt(wanted[column])).toBe(BigInt(wanted[column]));
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

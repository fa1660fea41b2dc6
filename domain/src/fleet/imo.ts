import * as z from "zod";

const SEVEN_DIGITS = /^\d{7}$/;

/** The seventh digit is the last digit of the first six, weighted 7 down to 2 and added. */
export function isImoNumber(digits: string): boolean {
  if (!SEVEN_DIGITS.test(digits)) return false;
  const sum = [7, 6, 5, 4, 3, 2].reduce(
    (total, weight, i) => total + weight * Number(digits[i]),
    0,
  );
  return sum % 10 === Number(digits[6]);
}

/** Takes "9074729" or "IMO 9074729", and keeps the digits. */
export const imoNumber = z
  .string({ error: "An IMO number has seven digits." })
  .overwrite((typed) => typed.replace(/\s/g, "").replace(/^IMO(No)?[.:#-]*/i, ""))
  .refine((digits) => SEVEN_DIGITS.test(digits), {
    error: "An IMO number has seven digits.",
    params: { code: "IMO_FORMAT" },
  })
  .refine((digits) => !SEVEN_DIGITS.test(digits) || isImoNumber(digits), {
    error: "The IMO number's check digit does not match. Look for a mistyped digit.",
    params: { code: "IMO_CHECK_DIGIT" },
  });

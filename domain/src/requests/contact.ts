import * as z from "zod";

interface Contact {
  contactMethod: "inApp" | "email" | "phone";
  contactValue: string | null;
}

const emailAddress = z.email();
const PHONE_NUMBER = /^\+?\d{5,17}$/;

/** A `mailto:` or `tel:` link built from the address or the digits alone, or null if it is neither. */
export function contactLink({ contactMethod, contactValue }: Contact): string | null {
  if (!contactValue) return null;
  if (contactMethod === "email") {
    return emailAddress.safeParse(contactValue).success ? `mailto:${contactValue}` : null;
  }
  // The "(0)" of "+44 (0)20 …" is dialled only from inside the country.
  const number = contactValue.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[\s()./\-–]/g, "");
  return contactMethod === "phone" && PHONE_NUMBER.test(number) ? `tel:${number}` : null;
}

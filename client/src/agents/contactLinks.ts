/** The first number in the text, as a dialler takes it. "+44 (0)20 …" drops its national zero. */
export function phoneLink(phone: string): string {
  const international = phone.includes("+") ? phone.replace(/\(0\)/g, "") : phone;
  const numbers = international.split(/[,;a-z]|\s\/|\/\s|\/(?=\+)/i);
  const first = numbers.find((part) => /\d.*\d.*\d/.test(part)) ?? phone;
  return `tel:${first.includes("+") ? "+" : ""}${first.replace(/\D/g, "")}`;
}

/** Encoded, so that no address can add a subject or another recipient. */
export function emailLink(email: string): string {
  return `mailto:${encodeURIComponent(email).replace("%40", "@")}`;
}

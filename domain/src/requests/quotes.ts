import type { Quote } from "./message";
import type { RequestPost } from "./request";

type Dates = Pick<RequestPost, "neededBy" | "etd">;

export interface QuoteFlags {
  late: boolean;
  expired: boolean;
}

/** The last day on which a delivery is of use: the needed-by date, or the ETD if that is sooner. */
export function deliveryDeadline({ neededBy, etd }: Dates): string | null {
  const sails = etd?.slice(0, 10) ?? null;
  return sails && (!neededBy || sails < neededBy) ? sails : neededBy;
}

export function quoteFlags(quote: Quote, request: Dates, today: string): QuoteFlags {
  const deadline = deliveryDeadline(request);
  return {
    late: Boolean(deadline && quote.deliveryDate && quote.deliveryDate > deadline),
    expired: quote.validUntil !== null && quote.validUntil < today,
  };
}

/** The price to mark as cheapest: null across currencies, and when no quote is dearer. */
export function lowestPrice(quotes: Quote[]): number | null {
  const prices = quotes.map((quote) => quote.price);
  const currencies = new Set(quotes.map((quote) => quote.currency));
  return currencies.size === 1 && new Set(prices).size > 1 ? Math.min(...prices) : null;
}

/** The quote that stands in a thread: each supersedes those before it. */
export function standingQuote<Message extends { quote: Quote | null }>(
  messages: readonly Message[],
): (Message & { quote: Quote }) | undefined {
  return messages.filter((message): message is Message & { quote: Quote } => !!message.quote).pop();
}

import { BlockList, isIP } from "node:net";

const familyOf = (address: string) => (isIP(address) === 6 ? "ipv6" : "ipv4");

/** Tests whether an address is in a list of addresses and CIDR ranges. Throws on a bad entry. */
export function addressMatcher(entries: string[]): (address: string | undefined) => boolean {
  const list = new BlockList();
  for (const entry of entries) {
    const [address = "", prefix] = entry.split("/");
    if (prefix === undefined) list.addAddress(address, familyOf(address));
    else list.addSubnet(address, Number.parseInt(prefix), familyOf(address));
  }
  return (address = "") => isIP(address) !== 0 && list.check(address, familyOf(address));
}

export function isAddressList(entries: string[]): boolean {
  try {
    addressMatcher(entries);
    return true;
  } catch {
    return false;
  }
}

const isLoopbackAddress = addressMatcher(["127.0.0.0/8", "::1"]);

/** Takes an address, or a host as a URL writes it. */
export function isLoopback(host: string): boolean {
  return host === "localhost" || isLoopbackAddress(host.replace(/^\[|\]$/g, ""));
}

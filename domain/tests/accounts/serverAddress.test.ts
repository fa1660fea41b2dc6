import { expect, test } from "vitest";
import { serverAddress } from "../../src/accounts/serverAddress";

test.each([
  ["ships.example.com", "https://ships.example.com"],
  [" HTTPS://Ships.Example.com/ ", "https://ships.example.com"],
  ["https://ships.example.com:443", "https://ships.example.com"],
  ["192.168.1.20:8443", "https://192.168.1.20:8443"],
  ["https://ships.example.com/sign-in?invitation=Abc", "https://ships.example.com"],
])("%j is read as %s", (typed, origin) => {
  expect(serverAddress(false).parse(typed)).toBe(origin);
});

test.each(["", "two words", "ftp://ships.example.com", "https://user@ships.example.com"])(
  "%j is not an address",
  (typed) => {
    expect(serverAddress(true).safeParse(typed).error?.issues[0]?.message).toContain("such as");
  },
);

test("plain HTTP is for development builds only", () => {
  expect(serverAddress(true).parse("http://localhost:3000")).toBe("http://localhost:3000");
  expect(serverAddress(false).safeParse("http://localhost:3000").error?.message).toContain(
    "not encrypted",
  );
});

import { describe, expect, it } from "vitest";
import { isAppPath } from "../app-sections";
import { findAppPath, readSharePath, sharePath } from "../share-link";

const PREFIXES = ["https://park.example/", "park://"];
const share = { kind: "plan", itemIds: ["otter-feeding-2027-06-05"] } as const;

describe("a friend's link", () => {
  it("holds nothing but the section before its fragment", () => {
    expect(sharePath(share).split("#")[0]).toBe("/shared");
  });

  it("is found in a pasted message, also after a chat app has added a query", () => {
    const link = `https://park.example${sharePath(share)}`.replace("#", "?source=chat#");

    expect(readSharePath(findAppPath(`Here is my plan\n${link} see you`, PREFIXES))).toEqual({ share });
  });

  it("is told apart from the app's other addresses", () => {
    expect(readSharePath("/animals/lion#facts")).toBeUndefined();
    expect(readSharePath("/shared")).toBeUndefined();
  });

  it.each(["park://animals/lion", "park:///animals/lion", "https://park.example/animals/lion"])("reads %s", (link) => {
    expect(findAppPath(link, PREFIXES)).toBe("/animals/lion");
  });

  it.each(["https://park.example.org/shared", "https://other.example/?to=https://park.example/", "WIFI:S:Guest;;"])(
    "does not take %s for one of the park's",
    (text) => {
      expect(findAppPath(text, PREFIXES)).toBeUndefined();
    },
  );

  it("does not take the server's other addresses for screens", () => {
    expect(["/", "/map?place=a", "/animals/lion", "/orders/1", "/mapping"].filter(isAppPath)).toHaveLength(3);
  });
});

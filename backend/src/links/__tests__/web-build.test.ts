import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { demoSettingsSchema, readSettings, toSharedSettings } from "../../server/settings";

const SCRIPT = "_expo/index-0123456789abcdef0123456789abcdef.js";
const FINGERPRINT = Array(32).fill("AB").join(":");

let folder: string;
let server: TestServer;

const readAppLinks = (env) => toSharedSettings(readSettings(demoSettingsSchema, env)).appLinks;
const get = (url: string, headers = {}) => server.app.inject({ url, headers });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "links-"));
  await mkdir(join(folder, "_expo"));
  await writeFile(join(folder, "index.html"), "<title>App</title><noscript></noscript>");
  await writeFile(join(folder, "sw.js"), "worker");
  await writeFile(join(folder, SCRIPT), "script");
  await writeFile(join(folder, `${SCRIPT}.br`), brotliCompressSync("script"));
  server = await startTestServer({
    webBuildDir: folder,
    appLinks: readAppLinks({
      IOS_APP_ID: "ABCDE12345.com.example.park",
      ANDROID_PACKAGE: "com.example.park",
      ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    }),
  });
});

afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

describe("the web build", () => {
  it.each(["/", "/map?place=otters", "/animals", "/animals/", "/guide/hours", "/shared"])(
    "opens at %s, and is revalidated",
    async (url) => {
      const { statusCode, headers } = await get(url);

      expect(statusCode).toBe(200);
      expect(headers).toMatchObject({ "content-type": "text/html; charset=utf-8", "cache-control": "no-cache" });
    },
  );

  it("serves a hashed file compressed, to be kept for good", async () => {
    const { headers } = await get(`/${SCRIPT}`, { "accept-encoding": "gzip, br" });

    expect(headers).toMatchObject({ "content-encoding": "br", vary: "accept-encoding" });
    expect(headers["cache-control"]).toContain("immutable");
    expect((await get(`/${SCRIPT}`, { "accept-encoding": "gzip" })).body).toBe("script");
  });

  it.each(["/sw.js", "/index.html"])("has browsers revalidate %s", async (url) => {
    const { headers } = await get(url);

    expect(headers["cache-control"]).toBe("no-cache");
    expect((await get(url, { "if-none-match": headers.etag })).statusCode).toBe(304);
  });

  it.each(["/nothing", "/content/nothing", "/_expo/missing.js", "/_expo", "/_expo/"])(
    "answers %s with a JSON 404",
    async (url) => {
      const answer = await get(url, { accept: "text/html", "accept-encoding": "br" });

      expect([answer.statusCode, answer.json().code]).toEqual([404, "not_found"]);
    },
  );

  it("picks up a rebuild without a restart", async () => {
    await writeFile(join(folder, "index.html"), "<title>App</title><noscript></noscript>rebuilt");
    await writeFile(join(folder, "added.js"), "added");

    expect((await get("/")).body).toContain("rebuilt");
    expect((await get("/added.js")).body).toBe("added");
  });
});

describe("the app-link files", () => {
  it("give iOS the app's addresses and no others", async () => {
    const [{ appIDs, components }] = (await get("/.well-known/apple-app-site-association")).json().applinks.details;

    expect(appIDs).toEqual(["ABCDE12345.com.example.park"]);
    expect(components).toEqual(expect.arrayContaining([{ "/": "/animals/*" }, { "/": "/shared" }]));
    expect(components).not.toContainEqual({ "/": "/*" });
  });

  it("give Android the package and its certificates", async () => {
    const [{ target }] = (await get("/.well-known/assetlinks.json")).json();

    expect(target).toMatchObject({ package_name: "com.example.park", sha256_cert_fingerprints: [FINGERPRINT] });
  });

  it("are optional, but a wrong setting is named", () => {
    expect(readAppLinks({ IOS_APP_ID: "" })).toEqual({});
    expect(() => readAppLinks({ IOS_APP_ID: "com.example.park" })).toThrow(/IOS_APP_ID must be the team id/);
    expect(() => readAppLinks({ ANDROID_PACKAGE: "com.example.park" })).toThrow(/must be set together/);
    expect(() => readAppLinks({ ANDROID_PACKAGE: "a", ANDROID_CERT_SHA256: "AB" })).toThrow(/fingerprints/);
  });
});

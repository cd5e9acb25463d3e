import { execFile } from "node:child_process";
import { cp, mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { glob } from "tinyglobby";
import { afterAll, beforeAll, expect, test } from "vitest";
import { APP, EXPO_ENV, ROOT } from "../workspace";

const PROJECT = path.join(ROOT, ".cache", `phone-project-${process.pid}`);
const SETTINGS = {
  APP_NAME: "Test Park",
  APP_ID: "org.example.testpark",
  PUBLIC_URL: "https://park.example.org",
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
};

function expo(args, cwd, settings) {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, EXPO_NO_DOTENV: "1", ...EXPO_ENV, ...settings };
  return promisify(execFile)(process.execPath, [path.join(ROOT, "node_modules/expo/bin/cli"), ...args], { cwd, env });
}
const read = (file) => readFile(path.join(PROJECT, file), "utf8");
const readManifest = () => read("android/app/src/main/AndroidManifest.xml");
const readPlist = () => read("ios/TestPark/Info.plist");
const readEntitlements = () => read("ios/TestPark/TestPark.entitlements");

beforeAll(async () => {
  await mkdir(PROJECT, { recursive: true });
  for (const file of ["package.json", "app.config.ts", "build-settings.js", "src/assets/images"]) {
    await cp(path.join(APP, file), path.join(PROJECT, file), { recursive: true });
  }
  await expo(["prebuild", "--no-install"], PROJECT, SETTINGS);
});
afterAll(() => rm(PROJECT, { recursive: true, force: true }));

test("Android is granted only what the app uses, once the libraries' manifests are merged in", async () => {
  const { dependencies } = JSON.parse(await read("package.json"));
  const libraries = await glob(
    Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
    { cwd: ROOT, absolute: true },
  );
  const manifests = await Promise.all([readManifest(), ...libraries.map((file) => readFile(file, "utf8"))]);
  const tags = manifests.join().match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  // The picker and the gallery need these only up to Android 12.
  for (const tag of tags.filter((tag) => tag.includes("EXTERNAL_STORAGE"))) expect(tag).toContain('maxSdkVersion="32"');
});

test("iOS asks only for what the app uses, each time with a sentence that says what for", async () => {
  const reasons = [...(await readPlist()).matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g)];

  expect(Object.fromEntries(reasons.map(([, permission, reason]) => [permission, reason]))).toEqual({
    Calendars: expect.stringContaining("Park events"),
    Camera: expect.stringMatching(/booth.*parking.*codes/),
    LocationWhenInUse: expect.stringMatching(/where you are.*car/),
    PhotoLibrary: expect.stringMatching(/booth.*parking.*code/),
    PhotoLibraryAdd: expect.stringMatching(/booth.*gallery/i),
  });
  expect(await readPlist()).not.toContain("UIBackgroundModes");
  expect((await readEntitlements()).match(/(?<=<key>)[^<]+/g)).toEqual(["com.apple.developer.associated-domains"]);
});

test("the name, the id, the link domain and the map keys reach both projects", async () => {
  expect(await read("android/app/src/main/res/values/strings.xml")).toContain(">Test Park<");
  expect(await read("android/app/build.gradle")).toContain("applicationId 'org.example.testpark'");
  expect(await readManifest()).toMatch(/android-maps-key[^]*android:host="park.example.org"/);
  expect(await read("ios/TestPark.xcodeproj/project.pbxproj")).toMatch(/BUNDLE_IDENTIFIER = "?org.example.testpark/);
  expect(await readPlist()).toContain("ios-maps-key");
  expect(await readEntitlements()).toContain("applinks:park.example.org");
});

test.each([
  ["android", {}],
  ["ios", { PUBLIC_URL: "http://192.168.1.20:4000" }],
])("a release for %s stops at its bundling step unless it has an HTTPS server", async (platform, settings) => {
  // The command that Gradle and Xcode run.
  const args = ["export:embed", "--platform", platform, "--dev", "false", "--entry-file", path.join(APP, "index.ts")];
  const bundling = expo([...args, "--bundle-output", path.join(PROJECT, "bundle.js")], APP, settings);

  await expect(bundling).rejects.toThrow("A release needs its server's address");
});

import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./run-command";

/** dev/ is left out, so the prebuild also shows that the app builds without it. */
const PROJECT_PATHS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "theme.config.js",
  "assets",
  "lib",
  "modules",
  "plugins",
];

const projectDirectory = createTemporaryDirectory();
const resolveAndroidPath = (file) => path.join(projectDirectory, "android", file);
const readAndroidFile = (file) => readFileSync(resolveAndroidPath(file), "utf8");
const getName = (element) => element.$["android:name"];

let appManifest;
let application;
let linkedModules;
/** The manifests of the linked npm packages and of the local module. */
let libraryManifests;

async function readLibraryManifests(sourceDirectories) {
  const files = sourceDirectories
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file));
  const documents = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
  return documents.map(({ manifest }) => manifest);
}

async function runAutolinking(command) {
  return JSON.parse(await runExpo("autolinking", [command, "--platform", "android", "--json"]));
}

beforeAll(async () => {
  for (const name of PROJECT_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  const template = path.join(PROJECT_ROOT, "node_modules/expo/template.tgz");
  await runExpo(
    "cli",
    ["prebuild", "--platform=android", "--no-install", `--template=${template}`],
    projectDirectory,
  );

  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveAndroidPath("app/src/main/AndroidManifest.xml"),
  );
  appManifest = document.manifest;
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);

  linkedModules = (await runAutolinking("resolve")).modules.flatMap(({ projects }) => projects);
  const { dependencies } = await runAutolinking("react-native-config");
  libraryManifests = await readLibraryManifests([
    ...linkedModules.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the manifest", () => {
  it("requests exactly the permissions that the app uses, together with its libraries", () => {
    const elements = [appManifest, ...libraryManifests].flatMap(
      (manifest) => manifest["uses-permission"] ?? [],
    );
    const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
    const names = elements.map(getName).filter((name) => !removedNames.includes(name));

    expect(
      [...new Set(names)].map((name) => name.replace("android.permission.", "")).sort(),
    ).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_WIFI_STATE",
      "ANSWER_PHONE_CALLS",
      "BLUETOOTH",
      "BLUETOOTH_CONNECT",
      "CALL_PHONE",
      "FOREGROUND_SERVICE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_CALENDAR",
      "READ_CONTACTS",
      "READ_PHONE_STATE",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_CALENDAR",
    ]);
  });

  it("blocks the call log, whichever library asks for it", () => {
    expect(appManifest["uses-permission"]).toContainEqual({
      $: { "android:name": "android.permission.READ_CALL_LOG", "tools:node": "remove" },
    });
  });

  it.each([
    ["android.telecom.CallScreeningService", "android.permission.BIND_SCREENING_SERVICE"],
    ["android.telecom.CallRedirectionService", "android.permission.BIND_CALL_REDIRECTION_SERVICE"],
  ])("exports a %s that only the system can bind", (action, permission) => {
    const service = libraryManifests
      .flatMap((manifest) => manifest.application?.[0].service ?? [])
      .find((candidate) => candidate["intent-filter"]?.[0].action.map(getName).includes(action));

    expect(service.$).toMatchObject({
      "android:exported": "true",
      "android:permission": permission,
    });
  });

  it("accepts shared text", () => {
    const shareFilter = application.activity[0]["intent-filter"].find(
      ({ action }) => getName(action[0]) === "android.intent.action.SEND",
    );

    expect(shareFilter.data).toEqual([{ $: { "android:mimeType": "text/plain" } }]);
  });

  it("turns Firebase's auto-initialization off", () => {
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" },
    });
  });

  it("makes the default apps page visible", () => {
    const actions = appManifest.queries
      .flatMap(({ intent }) => intent)
      .flatMap(({ action }) => action);

    expect(actions.map(getName)).toContain("android.settings.MANAGE_DEFAULT_APPS_SETTINGS");
  });

  it("turns backup off", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });
});

describe("the Android project", () => {
  it.each(["cloud-backup", "device-transfer"])("excludes all storage from %s", async (section) => {
    const rules = await XML.readXMLAsync({
      path: resolveAndroidPath("app/src/main/res/xml/data_extraction_rules.xml"),
    });

    expect(rules["data-extraction-rules"][section][0].exclude.map(({ $ }) => $.domain)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  });

  it.each(["android.minSdkVersion=29", "AsyncStorage_db_size_in_MB=100"])("sets %s", (property) => {
    expect(readAndroidFile("gradle.properties").split("\n")).toContain(property);
  });

  it("has the package id app.ringrule", () => {
    expect(readAndroidFile("app/build.gradle")).toMatch(/applicationId ['"]app\.ringrule['"]/);
  });

  it("signs a release with the release key", () => {
    expect(readAndroidFile("app/build.gradle")).toMatch(
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });

  it.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("has the image %s", (file) => {
    expect(existsSync(resolveAndroidPath(`app/src/main/res/${file}`))).toBe(true);
  });

  it("links the CallControl module", () => {
    const classNames = linkedModules.flatMap(({ modules }) =>
      modules.map(({ classifier }) => classifier),
    );

    expect(classNames).toContainEqual(expect.stringMatching(/\.CallControlModule$/));
  });
});

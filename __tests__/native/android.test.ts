import app from "../../app.json";
import { version } from "../../package.json";
import { elements, exists, RES, text } from "./project";

const manifest = text("android/app/src/main/AndroidManifest.xml");
const gradle = text("android/app/build.gradle");
const activity = text(
  "android/app/src/main/java/app/timerlunarcalendar/MainActivity.kt",
);
const [application] = elements(manifest, "application");

function permissions(sourceSet) {
  const xml = text(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return Object.fromEntries(
    elements(xml, "uses-permission").map((use) => [
      use["android:name"].replace("android.permission.", ""),
      use["tools:node"] ?? use["android:maxSdkVersion"] ?? "ask",
    ]),
  );
}

test("the project has the app's name, id and version", () => {
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(activity).toMatch(/^package app\.timerlunarcalendar$/m);
  expect(gradle).toContain('namespace "app.timerlunarcalendar"');
  expect(gradle).toContain('applicationId "app.timerlunarcalendar"');
  expect(gradle).toContain(`versionName "${version}"`);
});

test("it asks for what notices need, and for no storage", () => {
  expect(permissions("main")).toEqual({
    POST_NOTIFICATIONS: "ask",
    RECEIVE_BOOT_COMPLETED: "ask",
    VIBRATE: "ask",
    USE_EXACT_ALARM: "ask",
    SCHEDULE_EXACT_ALARM: "32",
    WRITE_EXTERNAL_STORAGE: "remove",
    READ_EXTERNAL_STORAGE: "remove",
  });
});

test("only a debug build can reach a network", () => {
  expect(permissions("release")).toEqual({ INTERNET: "remove" });
  expect(permissions("debug")).toEqual({ INTERNET: "ask" });
});

test("the release is signed with the upload key or not at all", () => {
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    "signingConfigs.upload",
  ]);
  expect(gradle).not.toMatch(/Password\s+["']/);
});

test.each(["cloud-backup", "device-transfer"])("%s takes no data", (way) => {
  expect(application).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  const rules = text(`${RES}/xml/data_extraction_rules.xml`).split(way)[1];
  expect(elements(rules, "include")).toEqual([]);
  expect(elements(rules, "exclude")).toEqual(
    expect.arrayContaining(
      ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
        domain,
        path: ".",
      })),
    ),
  );
});

test("Notifee's Maven repository holds its core", () => {
  const [, path] = /maven \{ url = uri\("\$rootDir\/(.*?)"\)/.exec(
    text("android/build.gradle"),
  );
  expect(exists(`android/${path}/app/notifee/core/maven-metadata.xml`)).toBe(
    true,
  );
});

test("screens' fragment factory is set before the activity is restored", () => {
  expect(activity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test("turning the phone is allowed, and keeps the activity", () => {
  const [main] = elements(manifest, "activity");
  expect(main).not.toHaveProperty("android:screenOrientation");
  expect(main["android:configChanges"].split("|")).toEqual(
    expect.arrayContaining(["orientation", "screenSize", "uiMode"]),
  );
});

test("resources named only from JavaScript exist and survive shrinking", () => {
  const [, icon] = /smallIcon: "(\w+)"/.exec(
    text("src/platform/notices/content.ts"),
  );
  const [keep] = elements(
    text(`${RES}/raw/app_timerlunarcalendar_keep.xml`),
    "resources",
  );
  expect(keep["tools:keep"]).toBe(`@raw/cue_*,@drawable/${icon}`);
  // The status bar draws only an icon's shape.
  const colours = text(`${RES}/drawable/${icon}.xml`).match(/#\w+/g);
  expect(new Set(colours)).toEqual(new Set(["#FFFFFF"]));
});

test("the launcher icon is adaptive and themed, with a twin for Android 7", () => {
  const icon = text(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`);
  for (const layer of ["foreground", "monochrome"]) {
    const [{ "android:drawable": drawable }] = elements(icon, layer);
    expect(exists(`${RES}/${drawable.slice(1)}.xml`)).toBe(true);
  }
  expect(exists(`${RES}/mipmap-xxxhdpi/ic_launcher.png`)).toBe(true);
});

test("English and Vietnamese are the app's languages", () => {
  expect(application["android:localeConfig"]).toBe("@xml/locale_config");
  expect(elements(text(`${RES}/xml/locale_config.xml`), "locale")).toEqual([
    { "android:name": "en" },
    { "android:name": "vi" },
  ]);
  expect(text(`${RES}/values/strings.xml`)).toContain(">Lunar Timer<");
  expect(text(`${RES}/values-vi/strings.xml`)).toContain(">Giờ &amp; Lịch<");
});

test("the window has the theme's background, light and dark", () => {
  expect(text(`${RES}/values/styles.xml`)).toContain(
    '"android:windowBackground">@color/window_background<',
  );
  expect(text(`${RES}/values/colors.xml`)).toContain(
    '"window_background">#FCF8FF<',
  );
  expect(text(`${RES}/values-night/colors.xml`)).toContain(
    '"window_background">#131318<',
  );
});

import app from "../../app.json";
import { version } from "../../package.json";
import { SOUNDS } from "../../src/models/notice";
import { soundFile } from "../../src/platform/soundFiles";
import { bytes, exists, text } from "./project";

const APP = `ios/${app.name}`;
const project = text(`${APP}.xcodeproj/project.pbxproj`);
const info = text(`${APP}/Info.plist`);

function listIn(plist, key) {
  const [, list] = new RegExp(`>${key}</key>\\s*<array>([^]*?)</array>`).exec(
    plist,
  );
  return [...list.matchAll(/<string>(.*?)</g)].map(([, item]) => item);
}

/** A build setting's value in Debug and in Release. */
function setting(name) {
  return [...project.matchAll(new RegExp(`\\t${name} = (.*);`, "g"))].map(
    ([, value]) => value,
  );
}

function filesIn(phase) {
  const section = project.split(`PBX${phase}BuildPhase section`)[1];
  return [...section.matchAll(/\/\* (\S+) in \w+ \*\//g)].map(
    ([, name]) => name,
  );
}

test("the project has the app's name, id and version", () => {
  const id = "app.timerlunarcalendar";
  expect(setting("PRODUCT_BUNDLE_IDENTIFIER")).toEqual([id, id]);
  expect(setting("MARKETING_VERSION")).toEqual([version, version]);
  expect(text("ios/Podfile")).toContain(`target '${app.name}' do`);
  expect(text(`${APP}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test("every object that the project refers to is defined once", () => {
  const defined = project.match(/(?<=^\t\t)[0-9A-F]{24}/gm);
  const mentioned = new Set(project.match(/\b[0-9A-F]{24}\b/g));
  expect(defined.sort()).toEqual([...mentioned].sort());
});

test("every file that the project refers to exists", () => {
  const paths = project.match(new RegExp(`(?<== )${app.name}/[^;]+`, "g"));
  expect(paths.length).toBeGreaterThan(8);
  expect(paths.filter((path) => !exists(`ios/${path}`))).toEqual([]);
});

test("the sounds, labels and privacy manifest go into the bundle", () => {
  const sounds = SOUNDS.map(soundFile);
  expect(filesIn("Resources")).toEqual(
    expect.arrayContaining([
      ...sounds,
      "InfoPlist.strings",
      "PrivacyInfo.xcprivacy",
    ]),
  );
  const [, folder] = /name = Sounds;\s+path = (.*);/.exec(project);
  expect(sounds.filter((file) => !exists(`ios/${folder}/${file}`))).toEqual([]);
});

test("both configurations may send time-sensitive notices", () => {
  const paths = setting("CODE_SIGN_ENTITLEMENTS");
  expect(paths).toHaveLength(2);
  for (const path of paths) {
    expect(text(`ios/${path}`)).toMatch(
      /com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  }
});

test("the app starts in a scene", () => {
  expect(info).toContain("$(PRODUCT_MODULE_NAME).SceneDelegate");
  expect(filesIn("Sources")).toEqual([
    "AppDelegate.swift",
    "SceneDelegate.swift",
  ]);
});

test("its sound mixes with music, and it claims no background mode", () => {
  expect(text(`${APP}/AppDelegate.swift`)).toContain(
    "setCategory(.playback, options: [.mixWithOthers])",
  );
  expect(info).not.toContain("UIBackgroundModes");
});

test("it collects nothing and asks for no private data", () => {
  expect(text(`${APP}/PrivacyInfo.xcprivacy`)).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
  expect(info).not.toContain("UsageDescription");
});

test("the icon font is registered", () => {
  const fonts = listIn(info, "UIAppFonts");
  expect(fonts).toHaveLength(1);
  expect(
    exists(
      `node_modules/@react-native-vector-icons/material-design-icons/fonts/${fonts[0]}`,
    ),
  ).toBe(true);
});

test("an iPhone can be held either way", () => {
  expect(listIn(info, "UISupportedInterfaceOrientations")).toEqual([
    "UIInterfaceOrientationLandscapeLeft",
    "UIInterfaceOrientationLandscapeRight",
    "UIInterfaceOrientationPortrait",
  ]);
});

test("English and Vietnamese are the app's languages", () => {
  expect(listIn(info, "CFBundleLocalizations")).toEqual(["en", "vi"]);
  expect(text(`${APP}/en.lproj/InfoPlist.strings`)).toContain('"Lunar Timer"');
  expect(text(`${APP}/vi.lproj/InfoPlist.strings`)).toContain('"Giờ & Lịch"');
});

test("the icon is 1024 square with no alpha channel", () => {
  const set = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(text(`${set}/Contents.json`)).images;
  const png = bytes(`${set}/${filename}`);
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});

test("the launch screen has the theme's background, light and dark", () => {
  expect(text(`${APP}/LaunchScreen.storyboard`)).toContain(
    '<color key="backgroundColor" name="Background"/>',
  );
  const { colors } = JSON.parse(
    text(`${APP}/Images.xcassets/Background.colorset/Contents.json`),
  );
  expect(
    colors.map(({ appearances, color: { components: c } }) => [
      appearances?.[0].value,
      `${c.red}${c.green}${c.blue}`.replaceAll("0x", ""),
    ]),
  ).toEqual([
    [undefined, "FCF8FF"],
    ["dark", "131318"],
  ]);
});

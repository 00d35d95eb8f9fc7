// Runs the pure core on the Hermes VM and on Node, and fails if they disagree.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import process from "node:process";

import { transformSync } from "@babel/core";
import { build } from "vite";

const FOLDERS = {
  "linux x64": "linux64-bin",
  "darwin x64": "osx-bin",
  "darwin arm64": "osx-bin",
  "win32 x64": "win64-bin",
};
const ZONES = ["Asia/Bangkok", "America/Los_Angeles"];

/** The phones' Hermes has this; the one that can run on a desk is older. */
const POLYFILL = `Array.prototype.at = Array.prototype.at || function (at) {
  return this[at < 0 ? this.length + at : at];
};`;

const binaries = FOLDERS[`${process.platform} ${process.arch}`];
if (!binaries) {
  console.log("Skipped: hermes-engine-cli has no build for this machine.");
  process.exit(0);
}

const [{ output }] = await build({
  configFile: false,
  publicDir: false,
  logLevel: "error",
  build: {
    lib: {
      entry: "scripts/hermes/workout.ts",
      name: "core",
      formats: ["iife"],
    },
    write: false,
    minify: false,
  },
});
const backup = readFileSync("__tests__/fixtures/v1/backup.json", "utf8");
const { code } = transformSync(
  `${output[0].code}
  core.workout(${JSON.stringify(backup)}, typeof print === "function" ? print : console.log);`,
  {
    filename: "workout.js",
    configFile: false,
    compact: true,
    presets: [
      [
        "module:@react-native/babel-preset",
        { enableBabelRuntime: false, unstable_transformProfile: "default" },
      ],
    ],
  },
);

const folder = mkdtempSync(join(tmpdir(), "hermes-"));
const script = join(folder, "workout.js");
writeFileSync(script, POLYFILL + code);
try {
  for (const TZ of ZONES) {
    const run = (program, ...flags) =>
      execFileSync(program, [...flags, script], {
        env: { ...process.env, TZ },
        encoding: "utf8",
      }).trim();
    const hermes = run(
      `node_modules/hermes-engine-cli/${binaries}/hermes`,
      "-w",
    );
    const node = run(process.execPath);
    console.log(`${TZ}\n  Hermes ${hermes}\n  Node   ${node}`);
    if (hermes !== node) {
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(folder, { recursive: true });
}

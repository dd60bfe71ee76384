// Checks as much of the phone builds as needs no Android SDK and no Xcode: that both Hermes bundles
// compile, and that the native projects which Expo generates carry the configuration.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromRoot, run, tool } from '../../scripts/setup/tools.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';

const env = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  APP_NAME: 'Docentes',
  APP_ID: 'cl.example.docentes',
  APP_BUILD_NUMBER: '42',
  APP_SERVER_URL: 'https://staff.example.cl',
  APP_MAP_KEY: 'a-map-key',
};

const scratch = mkdtempSync(join(tmpdir(), 'university-staff-native-'));
const expo = (...args) =>
  run([...tool('expo', { folder: 'app' }), ...args], { folder: 'app', env, quiet: true });
const read = (path) => readFileSync(join(scratch, path));

function assertHolds(path, wanted, unwanted = []) {
  const content = read(path).toString();
  for (const text of wanted) assert.ok(content.includes(text), `${path} lacks ${text}`);
  for (const text of unwanted) assert.ok(!content.includes(text), `${path} holds ${text}`);
}

async function checkBundles() {
  await expo(
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--max-workers',
    '2',
    '--output-dir',
    join(scratch, 'export'),
  );
  const { fileMetadata } = JSON.parse(read('export/metadata.json').toString());
  for (const platform of ['android', 'ios']) {
    const { bundle, assets } = fileMetadata[platform];
    const bytecode = read(join('export', bundle));
    assert.equal(
      bytecode.toString('hex', 0, 8),
      HERMES_MAGIC,
      `The ${platform} bundle is not Hermes bytecode`,
    );
    assert.equal(
      assets.filter(({ ext }) => ext === 'ttf').length,
      4,
      'The fonts are three of Inter, and Ionicons',
    );
    console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
}

/** Prebuild rewrites package.json, so it works on a copy. */
async function generateProjects() {
  const skipped = ['android', 'ios', 'dist', 'node_modules', '.expo', '.env'];
  for (const name of readdirSync(fromRoot('app')).filter((name) => !skipped.includes(name))) {
    cpSync(fromRoot('app', name), join(scratch, 'app', name), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), join(scratch, 'node_modules'), 'junction');
  await expo('prebuild', join(scratch, 'app'), '--no-install');
}

function checkAndroid() {
  const main = 'app/android/app/src/main';
  assertHolds('app/android/app/build.gradle', [`applicationId '${env.APP_ID}'`, 'versionCode 42']);
  assertHolds('app/android/gradle.properties', [
    'android.minSdkVersion=26',
    'hermesEnabled=true',
    'newArchEnabled=true',
  ]);
  assertHolds(
    `${main}/AndroidManifest.xml`,
    [
      'ACCESS_FINE_LOCATION',
      'allowBackup="false"',
      'usesCleartextTraffic="false"',
      'scheme="universitystaff"',
    ],
    ['ACCESS_BACKGROUND_LOCATION'],
  );
  assertHolds(`${main}/res/values/strings.xml`, [
    `>${env.APP_NAME}<`,
    'user_interface_style" translatable="false">light<',
  ]);
  assertHolds(`${main}/res/values/styles.xml`, ['@drawable/splashscreen_logo']);
  assertHolds(`${main}/res/mipmap-anydpi-v26/ic_launcher.xml`, [
    'ic_launcher_foreground',
    'ic_launcher_monochrome',
  ]);
}

function checkIos() {
  const target = `app/ios/${env.APP_NAME}`;
  assertHolds(`${target}.xcodeproj/project.pbxproj`, [env.APP_ID]);
  assertHolds(
    `${target}/Info.plist`,
    [`>${env.APP_NAME}<`, '>42<', '>Light<', '>universitystaff<', 'shown on the campus map'],
    ['NSLocationAlways', 'NSFaceID', 'NSMotion'],
  );
  assertHolds(`${target}/Supporting/es.lproj/InfoPlist.strings`, ['mapa del campus']);
  assertHolds(`${target}/Images.xcassets/AppIcon.appiconset/Contents.json`, ['1024x1024', '.png']);
  assertHolds(`${target}/SplashScreen.storyboard`, ['SplashScreenLogo']);
}

/** The native builds embed the configuration with this script, and the app reads it from there. */
async function checkEmbeddedSettings() {
  const script = fromRoot('node_modules/expo-constants/scripts/getAppConfig.js');
  await run([process.execPath, script, join(scratch, 'app'), scratch], { env, quiet: true });
  assertHolds('app.config', [`"serverUrl":"${env.APP_SERVER_URL}"`, `"mapKey":"${env.APP_MAP_KEY}"`]);
}

try {
  await generateProjects();
  checkAndroid();
  checkIos();
  await checkEmbeddedSettings();
  console.log('The Android and iOS projects carry the configuration');
  await checkBundles();
} finally {
  rmSync(scratch, { recursive: true, force: true });
}

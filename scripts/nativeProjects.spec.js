// Autolinking, codegen and Metro all pass with this wiring missing, and only a phone would show it.
import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import { describe, test } from 'node:test'

import { inProject, readJson, readText } from './tools.js'

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const ACTIVITY = 'android/app/src/main/java/com/mastline/app/MainActivity.kt'
const APPLICATION = 'android/app/src/main/java/com/mastline/app/MainApplication.kt'
const APP_DELEGATE = 'ios/Mastline/AppDelegate.swift'
const INFO_PLIST = 'ios/Mastline/Info.plist'
const XCODE_PROJECT = 'ios/Mastline.xcodeproj/project.pbxproj'

const { dependencies, version } = readJson('package.json')

function assertHolds(file, ...passages) {
  const text = readText(file).replace(/>\s+</g, '><')
  for (const passage of passages) assert.ok(text.includes(passage), `${file} lacks ${passage}`)
}

const capturesIn = (file, pattern) => [...readText(file).matchAll(pattern)].map(([, capture]) => capture)

test('both projects start the component that index.js registers', () => {
  const { name } = readJson('app.json')
  assertHolds(ACTIVITY, `getMainComponentName(): String = "${name}"`)
  assertHolds(APPLICATION, 'jsMainModulePath = "index"')
  assertHolds(APP_DELEGATE, `reactNativeFactoryModuleName = "${name}"`, 'forBundleRoot: "index"')
})

describe('Android', () => {
  test('wires in Expo modules, Mapbox, react-native-screens and the fonts', () => {
    assertHolds('android/settings.gradle', 'expo-autolinking-settings', 'useExpoModules()')
    assertHolds('android/build.gradle', 'expo-root-project', 'api.mapbox.com/downloads/v2/releases/maven')
    assertHolds('android/app/build.gradle', 'autolinkLibrariesWithApp()', '../assets/fonts')
    assertHolds(APPLICATION, 'ExpoReactHostFactory.getDefaultReactHost(', 'onApplicationCreate(this)')
    assertHolds(ACTIVITY, 'ReactActivityDelegateWrapper(this', 'fragmentFactory = RNScreensFragmentFactory()')
  })

  test('asks for the network and location, and removes whatever else a library asks for', () => {
    const kept = capturesIn(MANIFEST, /permission\.(\w+)" \/>/g)
    const removed = capturesIn(MANIFEST, /permission\.(\w+)" tools:node="remove"/g)
    assert.deepEqual(kept, ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])

    const unreviewed = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(inProject(file)))
      .flatMap((file) => capturesIn(file, /permission\.(\w+)"/g))
      .filter((permission) => ![...kept, ...removed].includes(permission))
    assert.deepEqual(unreviewed, [])
  })

  test('keeps the session out of backups and transfers', () => {
    assertHolds(MANIFEST, 'allowBackup="false"', 'dataExtractionRules="@xml/data_extraction_rules"')
  })

  test('holds a phone to portrait', () => assertHolds(ACTIVITY, 'SCREEN_ORIENTATION_PORTRAIT'))

  test('draws the icon of assets/icon.svg', () => {
    assert.deepEqual(
      capturesIn('android/app/src/main/res/drawable/mast.xml', /pathData="(.+?)"/g),
      capturesIn('assets/icon.svg', / d="(.+?)"/g)
    )
  })
})

describe('iOS', () => {
  test('wires in Expo modules and Mapbox', () => {
    assertHolds('ios/Podfile', 'use_expo_modules!', '$RNMapboxMaps.pre_install', '$RNMapboxMaps.post_install')
    assertHolds(APP_DELEGATE, ': ExpoAppDelegate', 'ExpoReactNativeFactory(', 'SceneDelegate: ExpoAppSceneDelegate')
    assertHolds(INFO_PLIST, '$(PRODUCT_MODULE_NAME).SceneDelegate')
  })

  test('copies and registers every font', () => {
    assertHolds(INFO_PLIST, '<string>MaterialDesignIcons.ttf</string>')
    for (const font of readdirSync(inProject('assets/fonts'))) {
      assertHolds(XCODE_PROJECT, `${font} in Resources */,`)
      assertHolds(INFO_PLIST, `<string>${font}</string>`)
    }
  })

  test('explains its use of location and motion, and ships its privacy manifest', () => {
    const explained = capturesIn(INFO_PLIST, /NS(\w+)UsageDescription<\/key>\s*<string>\w/g)
    assert.deepEqual(explained, ['LocationWhenInUse', 'Motion'])
    assertHolds(XCODE_PROJECT, 'PrivacyInfo.xcprivacy in Resources */,')
  })

  test("is entitled to the server's passkeys", () => {
    assertHolds('ios/Podfile', 'Server.xcconfig', 'MASTLINE_PASSKEY_DOMAIN =')
    assertHolds('ios/Mastline.xcconfig', '#include? "Server.xcconfig"')
    assertHolds('ios/Mastline/Mastline.entitlements', 'webcredentials:$(MASTLINE_PASSKEY_DOMAIN)')
    assertHolds(XCODE_PROJECT, 'CODE_SIGN_ENTITLEMENTS = Mastline/Mastline.entitlements', '/* Mastline.xcconfig */;')
  })

  test('holds a phone to portrait', () => {
    assertHolds(INFO_PLIST, 'Orientations</key><array><string>UIInterfaceOrientationPortrait</string></array>')
  })

  test("has the package's version", () => assertHolds('ios/Mastline.xcconfig', `MARKETING_VERSION = ${version}\n`))
})

const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withStringsXml } = require('expo/config-plugins');

const { withAndroidFiles } = require('./withAndroidFiles');

const ACTIVITY_NAME = 'ShortcutActivity';
const ACTIVITY_SOURCE_PATH = path.join(__dirname, `../native/android/${ACTIVITY_NAME}.kt`);
const SHORTCUTS_META_DATA_NAME = 'android.app.shortcuts';
const CAPABILITY_NAME = 'actions.intent.OPEN_APP_FEATURE';

/** The keys are the shortcut ids and link hosts; the values are stroked paths on a 24-unit grid. */
const ICON_PATH_BY_SHORTCUT_ID = {
  analyse: 'M11,4 a7,7 0 1,0 0,14 a7,7 0 1,0 0,-14 M16,16 L20.5,20.5 M8,9.5 H14 M8,12.5 H12',
  rewrite: 'M4,20 L5,15.5 L16,4.5 a2.47,2.47 0 0,1 3.5,3.5 L8.5,19 Z M14,20 H20',
  voice: 'M9,6 a3,3 0 0,1 6,0 V11 a3,3 0 0,1 -6,0 Z M5.5,11 a6.5,6.5 0 0,0 13,0 M12,17.5 V21',
  breathing: 'M3,8 H11 a2.5,2.5 0 1,0 -2.5,-2.5 M3,12 H18 a3,3 0 1,0 -3,-3 M3,16 H14 a2.5,2.5 0 1,1 -2.5,2.5',
};

function renderIcon(pathData) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#EAF2FF" android:pathData="M24,2 a22,22 0 1,0 0,44 a22,22 0 1,0 0,-44" />
  <group android:translateX="12" android:translateY="12">
    <path android:strokeColor="#0A55C8" android:strokeWidth="1.75" android:strokeLineCap="round"
      android:strokeLineJoin="round" android:pathData="${pathData}" />
  </group>
</vector>
`;
}

function renderTargetAttributes({ android }) {
  return `android:action="android.intent.action.VIEW"
      android:targetPackage="${android.package}" android:targetClass="${android.package}.${ACTIVITY_NAME}"`;
}

function renderShortcut(config, id) {
  return `  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}"
    android:shortcutShortLabel="@string/shortcut_${id}_short"
    android:shortcutLongLabel="@string/shortcut_${id}_long">
    <intent ${renderTargetAttributes(config)}
      android:data="${config.scheme}://${id}" />
    <capability-binding android:key="${CAPABILITY_NAME}">
      <parameter-binding android:key="feature" android:value="@string/shortcut_${id}_short" />
    </capability-binding>
  </shortcut>`;
}

// App Actions replace `{feature}` with the id of the shortcut whose label the user spoke.
function renderShortcutsFile(config) {
  const shortcuts = Object.keys(ICON_PATH_BY_SHORTCUT_ID).map((id) => renderShortcut(config, id));
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY_NAME}">
    <intent ${renderTargetAttributes(config)}>
      <url-template android:value="${config.scheme}://{feature}" />
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>
${shortcuts.join('\n')}
</shortcuts>
`;
}

function renderActivitySource({ android }) {
  return fs.readFileSync(ACTIVITY_SOURCE_PATH, 'utf8').replace(/^package .+/, `package ${android.package}`);
}

function withShortcutFiles(config) {
  const packageDirectory = config.android.package.replaceAll('.', '/');
  const icons = Object.entries(ICON_PATH_BY_SHORTCUT_ID).map(([id, pathData]) => [
    `res/drawable/shortcut_${id}.xml`,
    renderIcon(pathData),
  ]);
  return withAndroidFiles(config, {
    [`java/${packageDirectory}/${ACTIVITY_NAME}.kt`]: renderActivitySource(config),
    'res/xml/shortcuts.xml': renderShortcutsFile(config),
    ...Object.fromEntries(icons),
  });
}

function withDefaultLabels(config, defaultLabels) {
  return withStringsXml(config, (modConfig) => {
    const items = Object.entries(defaultLabels).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function replaceManifestItem(items, attributes) {
  const otherItems = (items ?? []).filter((item) => item.$['android:name'] !== attributes['android:name']);
  return [...otherItems, { $: attributes }];
}

function withShortcutsManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity['meta-data'] = replaceManifestItem(mainActivity['meta-data'], {
      'android:name': SHORTCUTS_META_DATA_NAME,
      'android:resource': '@xml/shortcuts',
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = replaceManifestItem(application.activity, {
      'android:name': `.${ACTIVITY_NAME}`,
      // App Actions start the activity from Assistant's process.
      'android:exported': 'true',
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:theme': '@android:style/Theme.NoDisplay',
    });
    return modConfig;
  });
}

/** Adds launcher shortcuts and App Actions. Translated labels come from the `locales` configuration. */
function withAndroidShortcuts(config, { defaultLabels }) {
  return withShortcutsManifest(withDefaultLabels(withShortcutFiles(config), defaultLabels));
}

module.exports = { withAndroidShortcuts };

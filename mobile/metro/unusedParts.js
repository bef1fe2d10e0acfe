const { dirname } = require('node:path');

// Metro keeps all that a library exports. In a release bundle, the files of each `folder` get an
// empty module for these `imports`. The build fails if anything uses one, so take it off the list
// then. Add only modules that do nothing but define their exports: the check cannot see that.

const everywhere = [
  {
    folder: 'zod/v4/core',
    imports: [
      '../locales/index.js',
      './compile.js',
      './json-schema-generator.js',
      './serialize.js',
    ],
  },
  {
    folder: 'zod/v4/classic',
    imports: [
      '../locales/index.js',
      '../core/serialize.js',
      './deserialize.js',
      './from-json-schema.js',
      './deep-partial.js',
      './in-out.js',
    ],
  },
  {
    folder: 'react-i18next/dist/es',
    imports: [
      './Trans.js',
      './TransWithoutContext.js',
      './IcuTrans.js',
      './IcuTransWithoutContext.js',
    ],
  },
  { folder: 'expo-crypto/build', imports: ['./aes'] },
  {
    folder: '@tanstack/react-query/build/modern',
    imports: ['./HydrationBoundary.js', './useQueries.js', './useSuspenseQueries.js'],
  },
  {
    folder: '@tanstack/query-core/build/modern',
    imports: ['./queriesObserver.js', './streamedQuery.js'],
  },
  {
    folder: '@tanstack/react-form/dist/esm',
    imports: ['./createFormHook.js', './useFieldGroup.js'],
  },
  { folder: '@tanstack/form-core/dist/esm', imports: ['./FieldGroupApi.js'] },
  {
    folder: '@tanstack/pacer-lite/dist',
    imports: [
      './lite-batcher.js',
      './lite-debouncer.js',
      './lite-queuer.js',
      './lite-rate-limiter.js',
    ],
  },
];

const onPhones = [
  {
    folder: 'react-native-reanimated/src',
    imports: [
      './component/PerformanceMonitor',
      './interpolateColor',
      './jestUtils',
      './screenTransition',
    ],
  },
  {
    folder: 'react-native-reanimated/src/animation',
    imports: ['./clamp', './decay', './repeat'],
  },
  {
    folder: 'react-native-reanimated/src/hook',
    imports: ['./useAnimatedSensor', './useFrameCallback', './useTimestamp'],
  },
  {
    folder: 'react-native-reanimated/src/layoutReanimation',
    imports: ['./defaultAnimations', './defaultTransitions'],
  },
  // `usedOnlyIf` names a condition that is false in these bundles, and that guards every use.
  {
    folder: 'react-native-reanimated/src/createAnimatedComponent',
    imports: ['../layoutReanimation/web', '../layoutReanimation/web/domUtils'],
    usedOnlyIf: 'IS_WEB',
  },
  {
    folder: 'react-native-reanimated/src/ReanimatedModule',
    imports: ['../platform-specific/workletsVersion'],
    usedOnlyIf: '__DEV__',
  },
  {
    folder: 'react-native-reanimated/src/ReanimatedModule/js-reanimated',
    imports: ['../../platform-specific/workletsVersion'],
    usedOnlyIf: '__DEV__',
  },
  {
    folder: 'react-native-gesture-handler/src',
    imports: ['./components/DrawerLayout', './components/Pressable', './components/Swipeable'],
  },
  { folder: 'react-native-unistyles/src', imports: ['./server'] },
];

// Other files import each of these by its own path. Only FlashList asks for the whole library.
const onTheWeb = [
  {
    folder: 'react-native-web/dist',
    imports: [
      ...['Button', 'CheckBox', 'Clipboard', 'ImageBackground', 'LayoutAnimation', 'Picker'],
      ...['ProgressBar', 'Share', 'Switch', 'Touchable', 'TouchableWithoutFeedback'],
    ].map((name) => `./exports/${name}`),
  },
];

function unusedParts(platform) {
  return [...everywhere, ...(platform === 'web' ? onTheWeb : onPhones)];
}

// By folder, because Metro remembers what an import resolved to for all the files of a folder.
function findUnusedPart(parts, importer, name) {
  const place = dirname(importer).replaceAll('\\', '/');
  return parts.find(
    ({ folder, imports }) => imports.includes(name) && place.endsWith(`/node_modules/${folder}`),
  );
}

module.exports = { findUnusedPart, unusedParts };

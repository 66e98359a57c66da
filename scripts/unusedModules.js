/**
 * Parts of libraries that this app never calls. Metro keeps whatever an index re-exports, so metro.config.js
 * puts an empty module in the place of each, and what it exports becomes undefined. To use one, take it off the list.
 * Paths start inside node_modules and have no extension. unusedModules.test.ts holds the libraries to this.
 */
const UNUSED_MODULES = [
  // Translated messages, the schema compiler, JSON Schema and serialisation.
  'zod/v4/locales/index',
  'zod/v4/core/compile',
  'zod/v4/core/json-schema-generator',
  'zod/v4/core/json-schema-processors',
  'zod/v4/core/to-json-schema',
  'zod/v4/core/serialize',
  'zod/v4/mini/deserialize',
  // Ready-made animations such as FadeIn and LinearTransition, and swipes between screens.
  'react-native-reanimated/src/layoutReanimation/defaultAnimations/index',
  'react-native-reanimated/src/layoutReanimation/defaultTransitions/index',
  'react-native-reanimated/src/screenTransition/index',
  // Layout animations for a browser. The app's web build has no Reanimated.
  'react-native-reanimated/src/layoutReanimation/web/index',
  'react-native-reanimated/src/layoutReanimation/web/domUtils',
  'react-native-keyboard-controller/src/components/KeyboardChatScrollView/index',
  'react-native-keyboard-controller/src/components/KeyboardToolbar/index',
  // What the router's Stack.Toolbar draws with on Android.
  '@expo/ui/src/jetpack-compose/index',
];

module.exports = { UNUSED_MODULES };

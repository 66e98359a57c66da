/**
 * Zod's translations, schema compiler, JSON Schema and serialisation, which this app never calls. Zod has no entry
 * point without them and Metro has no stable tree shaking, so metro.config.js puts an empty module in the place of
 * each. To use one, take it off the list. Paths start inside node_modules and have no extension.
 */
const UNUSED_MODULES = [
  'zod/v4/locales/index',
  'zod/v4/core/compile',
  'zod/v4/core/json-schema-generator',
  'zod/v4/core/json-schema-processors',
  'zod/v4/core/to-json-schema',
  'zod/v4/core/serialize',
  'zod/v4/mini/deserialize',
];

module.exports = { UNUSED_MODULES };

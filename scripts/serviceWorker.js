const { generateSW } = require('workbox-build');

// Generates the worker that keeps a whole web build in the browser. It caches nothing at run time.
async function generate(root) {
  const { warnings } = await generateSW({
    swDest: `${root}/sw.js`,
    globDirectory: root,
    globPatterns: ['**/*'],
    // In place of the default, which would leave out assets/node_modules.
    globIgnores: ['**/*.gz', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 10e6,
    // Expo puts a content hash in these names, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(quote|rate)\b/],
    // An open page holds all of its code, so it runs on undisturbed and the next load gets the new version.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void generate(process.argv[2]);

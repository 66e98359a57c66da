const { execSync } = require('node:child_process');

// npm sets this only while it packs, which it also does to install from a git URL. It runs this script after a
// checkout's own `npm ci` too, where nobody wants to wait for a build.
if (process.env.npm_package_resolved) {
  require('esbuild').buildSync({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
  });
  // To stderr, because `npm pack` prints the file's name on stdout for scripts to read.
  execSync('npm run build:web', { stdio: ['ignore', process.stderr, process.stderr] });
}

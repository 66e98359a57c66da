const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { gzipSync } = require('node:zlib');

// Puts a gzipped copy beside each script, which the server would otherwise make for every visitor.
const root = process.argv[2];
for (const name of readdirSync(root, { recursive: true })) {
  const file = join(root, name);
  if (name.endsWith('.js')) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

#!/usr/bin/env node
const { join } = require('node:path');

process.env.WEB_ROOT ??= join(__dirname, '../dist/web');
require(join(__dirname, '../dist/server.js'));

const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ROOT = path.join(__dirname, '..');
const isVariant = name => /^\.env\.(?!example$)/.test(name);

/** The settings in `.env`; none if there is no such file. */
module.exports = function readEnvFile() {
  // Babel would merge these in, and a Google key that only JavaScript knows crashes the map.
  const variant = fs.readdirSync(ROOT).find(isVariant);
  if (variant) {
    throw new Error(
      `Move the settings in ${variant} to .env, the only one that every build reads.`,
    );
  }
  const file = path.join(ROOT, '.env');
  return fs.existsSync(file) ? parseEnv(fs.readFileSync(file, 'utf8')) : {};
};

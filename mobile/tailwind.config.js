const path = require('node:path');

const { buildTailwindTheme } = require('./src/theme/tailwindTheme');

module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  theme: buildTailwindTheme(),
};

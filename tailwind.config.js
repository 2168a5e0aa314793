const palette = require('./constants/palette.json');

module.exports = {
  darkMode: 'class',
  content: ['./{app,components,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: { colors: Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`])) },
  },
};

// Metro serves debug builds with this folder as its project root, and looks for this file there.
module.exports = { extends: '../../apps/mobile/babel.config.js' };

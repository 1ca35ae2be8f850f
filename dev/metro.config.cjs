const { createMetroConfig } = require('../app/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);

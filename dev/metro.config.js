const { createMetroConfig } = require('@upcurl/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);

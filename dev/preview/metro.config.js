const createMetroConfig = require('@centilitre/mobile/createMetro.config');

module.exports = createMetroConfig(__dirname);

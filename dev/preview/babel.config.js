module.exports = require('@centilitre/mobile/babel.config');

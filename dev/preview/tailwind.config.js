module.exports = require('@centilitre/mobile/tailwind.config');

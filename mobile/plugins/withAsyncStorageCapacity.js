const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const CAPACITY_MB = 50;

/** Raises Android's 6 MB default: a full database would also block favorites and reports. */
module.exports = function withAsyncStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(CAPACITY_MB) },
    ];
    return gradleConfig;
  });
};

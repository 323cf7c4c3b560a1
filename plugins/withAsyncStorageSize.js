const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** Raises Android's 6 MB limit, so that cached lists never leave the operation queue no room. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((item) => item.key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, PROPERTY] };
  });
};

const { withGradleProperties } = require('expo/config-plugins')

// Android caps async-storage at 6 MB. A full collection is over twice that, and is held twice
// while it is being replaced.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' }

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE]
    return gradle
  })

const { mkdirSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

// From Android 12, `allowBackup: false` does not stop the copy to a new phone. That would carry
// the session token, and make two phones number their edits as one device.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup><exclude domain="database" path="." /></cloud-backup>
  <device-transfer><exclude domain="database" path="." /></device-transfer>
</data-extraction-rules>
`

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  mkdirSync(folder, { recursive: true })
  writeFileSync(join(folder, 'data_extraction_rules.xml'), RULES)
  return config
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  return config
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules)

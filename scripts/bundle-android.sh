#!/usr/bin/env bash
# Builds the release JavaScript bundle, its Hermes bytecode and the codegen specs into artifacts/.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly bundle=artifacts/index.android.bundle
readonly bytecode=artifacts/index.android.hbc
readonly max_bytecode_bytes=4000000
hermesc_platform=$([[ $(uname) == Darwin ]] && echo osx-bin || echo linux64-bin)

mkdir -p artifacts
# Both commands take the flags of the React Native Gradle plugin's release build.
npx react-native bundle --platform android --dev false --minify false --reset-cache \
  --entry-file index.js --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
  --assets-dest artifacts/res
"node_modules/hermes-compiler/hermesc/$hermesc_platform/hermesc" -w -O -output-source-map \
  -emit-binary -out "$bytecode" "$bundle"

node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  --platform android artifacts/schema.json src/native/specs
node node_modules/react-native/scripts/generate-specs-cli.js --platform android \
  --schemaPath artifacts/schema.json --outputDir artifacts/specs --libraryName AppSpecs \
  --javaPackageName com.quickslot.specs --libraryType modules

node scripts/check-bundle.mjs "$bundle.map" "$bytecode" "$max_bytecode_bytes"

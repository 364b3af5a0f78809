name: Android APKs

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4
      - run: npm ci
      - run: npm run lint && npm run typecheck && npm test
      - name: Decode the keystore
        env:
          KEYSTORE_BASE64: ${{ secrets.QUICKSLOT_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            echo "$KEYSTORE_BASE64" | base64 --decode > "$RUNNER_TEMP/release.keystore"
            echo "QUICKSLOT_KEYSTORE_PATH=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
          fi
      - name: Test android/core and build one APK per ABI
        working-directory: android
        env:
          QUICKSLOT_KEYSTORE_PASSWORD: ${{ secrets.QUICKSLOT_KEYSTORE_PASSWORD }}
          QUICKSLOT_KEY_ALIAS: ${{ secrets.QUICKSLOT_KEY_ALIAS }}
          QUICKSLOT_KEY_PASSWORD: ${{ secrets.QUICKSLOT_KEY_PASSWORD }}
        run: ./gradlew :core:test :app:assembleRelease
      - uses: actions/upload-artifact@v4
        with:
          name: quickslot-apks
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/mapping/release/mapping.txt
          if-no-files-found: error

#!/usr/bin/env bash
# Compiles the Android and iOS release bundles and generates both native projects into dist/,
# then checks their size, contents and permissions.
set -euo pipefail
cd "$(dirname "$0")/.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_NO_DOTENV=1
export EXPO_PUBLIC_FIREBASE_API_KEY=build-check
export EXPO_PUBLIC_FIREBASE_PROJECT_ID=demo-build-check
export EXPO_PUBLIC_FIREBASE_APP_ID=build-check

# As in a store build, the debug information goes into a source map instead of the bytecode.
export_options=(--platform android --platform ios --source-maps --output-dir dist/bundles)
# The Hermes compiler has no build for Linux on Arm.
if [[ "$(uname -sm)" == 'Linux aarch64' ]]; then export_options+=(--no-bytecode); fi
npx expo export "${export_options[@]}"

# Prebuild writes into the project root and edits package.json, so it runs on a copy.
project_copy="$(mktemp -d)"
trap 'rm -rf "$project_copy"' EXIT
cp -R app.config.ts package.json tsconfig.json assets plugins src "$project_copy"
ln -s "$PWD/node_modules" "$project_copy/node_modules"
npx expo prebuild "$project_copy" --no-install

rm -rf dist/native
mkdir -p dist/native
mv "$project_copy/android" "$project_copy/ios" dist/native

npx tsx scripts/checkReleaseBuild.ts

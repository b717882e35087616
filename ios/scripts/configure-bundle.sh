#!/bin/sh
# Xcode build phase: adds what depends on the configuration or on optional files to the built app.
set -eu

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
firebase_plist_path="$PROJECT_DIR/GoogleService-Info.plist"

if [ "$CONFIGURATION" != Debug ]; then
  # Xcode's PATH lacks Node, so these files name it.
  . "$PROJECT_DIR/.xcode.env"
  if [ -f "$PROJECT_DIR/.xcode.env.local" ]; then
    . "$PROJECT_DIR/.xcode.env.local"
  fi
  (cd "$PROJECT_DIR/.." && "$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts)
fi

# Only a debug build may reach Metro and the development API without TLS.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist_path"
fi

if [ -f "$firebase_plist_path" ]; then
  cp "$firebase_plist_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Google Sign-In requires the reversed client id as a URL scheme.
client_id=$(plutil -extract iosClientId raw -o - "$PROJECT_DIR/../src/config/googleSignIn.json")
if [ -n "$client_id" ]; then
  url_scheme="com.googleusercontent.apps.${client_id%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" "$info_plist_path"
fi

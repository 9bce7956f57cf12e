#!/bin/bash
# Xcode build phase. Copies the optional Google Maps key and Firebase file into the app bundle,
# where AppDelegate.swift reads them.
set -euo pipefail

resource_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
firebase_file="$PROJECT_DIR/GoogleService-Info.plist"

rm -f "$resource_directory/GoogleMapsApiKey.txt" "$resource_directory/GoogleService-Info.plist"

cd "$PROJECT_DIR/.."
if [[ -f "$ENVFILE" ]]; then
  # An inherited variable would take precedence over the env file.
  unset GOOGLE_MAPS_IOS_API_KEY
  maps_api_key=$("$NODE_BINARY" --env-file="$ENVFILE" -p 'process.env.GOOGLE_MAPS_IOS_API_KEY ?? ""')
  printf '%s' "$maps_api_key" > "$resource_directory/GoogleMapsApiKey.txt"
elif [[ "$CONFIGURATION" == Release ]]; then
  echo "error: ENVFILE must be an existing file in a Release build, received $ENVFILE" >&2
  exit 1
fi

if [[ -f "$firebase_file" ]]; then
  cp "$firebase_file" "$resource_directory"
fi

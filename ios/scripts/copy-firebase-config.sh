#!/bin/sh
# The config file is not committed, and Xcode fails on a listed resource that is missing.
set -eu

source_path="$PROJECT_DIR/GoogleService-Info.plist"
bundle_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$bundle_path"
else
  rm -f "$bundle_path"
  echo "note: $source_path is missing, so this build sends no crash reports"
fi

#!/bin/sh
# The last build phase of the Bitepin target.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the dev server use cleartext HTTP on the local network.
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$SRCROOT/.."
env_file=${ENVFILE:-.env}
if ! grep -qsE "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// for a release build (docs/phone.md)." >&2
  exit 1
fi

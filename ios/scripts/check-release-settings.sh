#!/bin/sh
set -e

[ "$CONFIGURATION" = Debug ] && exit 0

case "$HANDA_API_URL" in
  https://?*) ;;
  *)
    echo "error: HANDA_API_URL in Config/Release.xcconfig must be an https address, received '$HANDA_API_URL'"
    exit 1
    ;;
esac

if [ -z "$HANDA_PASSKEY_DOMAIN" ]; then
  echo "error: HANDA_PASSKEY_DOMAIN in Config/Shared.xcconfig must be a host name, received ''"
  exit 1
fi

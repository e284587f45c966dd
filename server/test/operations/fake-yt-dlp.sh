#!/bin/sh
# Stands in for yt-dlp in the tests of the built worker, so that they reach no video platform.
# $PPID is the worker.
while [ -n "$FAKE_WAIT_FOR_FILE" ] && [ ! -e "$FAKE_WAIT_FOR_FILE" ]; do
  kill -0 "$PPID" || exit
  sleep 0.1
done

case "$*" in
  *--skip-download*)
    printf '{"description": "%s"}' "${FAKE_CAPTION:-Tacos El Faro in Portland}" > media.info.json
    ;;
  *)
    if [ -n "$FAKE_CRASH_ON_DOWNLOAD" ]; then kill -9 "$PPID"; fi
    ;;
esac

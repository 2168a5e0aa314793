#!/usr/bin/env bash
# Starts the credits server and the app. Arguments go to `expo start`.
set -euo pipefail
bash scripts/install-packages.sh
npm run -s build:engine
npx setup-skia-web public

# Its own process group, so that stopping the app stops every process of the server.
set -m
npm run -s dev -w server </dev/null &
trap "kill -- -$! 2>/dev/null" EXIT
set +m

EXPO_OFFLINE=${EXPO_OFFLINE:-1} EXPO_NO_TELEMETRY=1 npx expo start "$@"

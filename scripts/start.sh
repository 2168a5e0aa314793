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

# An iPhone's Expo Go opens a project only when Expo's tools are signed in, which offline mode turns off.
if [ -z "${EXPO_OFFLINE:-}" ] && ! curl --silent --head --max-time 3 https://api.expo.dev >/dev/null; then
  echo "Expo cannot be reached, so it starts offline. Expo Go on an iPhone will not open the project."
  export EXPO_OFFLINE=1
fi

EXPO_NO_TELEMETRY=1 npx expo start "$@"

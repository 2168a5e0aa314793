#!/usr/bin/env bash
# Installs the npm packages unless they already match the lockfile.
set -euo pipefail
if ! cmp -s package-lock.json node_modules/.installed-lock; then
  npm ci --no-audit --no-fund
  cp package-lock.json node_modules/.installed-lock
fi

#!/usr/bin/env bash
# Installs what the checks need, then runs all of them.
set -euo pipefail
bash scripts/install-packages.sh
bash scripts/install-test-programs.sh

for check in lint typecheck unit unit:app export:phones e2e; do
  echo "== $check"
  npm run -s "$check"
done

#!/usr/bin/env bash
# Installs Chromium and PostgreSQL where they are missing.
set -euo pipefail

has() { command -v "$1" >/dev/null; }

apt_install() {
  local as_root=()
  [ "$(id -u)" = 0 ] || as_root=(sudo)
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@"
}

if [ -z "${CHROMIUM_PATH:-}" ] && ! has chromium && ! has chromium-browser; then
  if grep -qsx 'ID=debian' /etc/os-release; then apt_install chromium; else npx playwright install --with-deps chromium; fi
fi

if ! has initdb && ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
  if has apt-get; then apt_install postgresql; else brew install postgresql@17 && brew link postgresql@17; fi
fi

#!/usr/bin/env bash
# Usage: run-dns-engine.sh PRIMARY [SECONDARY]
# Runs the app's DNS engine on the TUN device at file descriptor 0, with upstream port 53.
set -euo pipefail

launcher="$(dirname "$(readlink -f "$0")")/../tools/dns-harness/build/install/dns-harness/bin/dns-harness"
if [[ ! -x $launcher ]]; then
  echo "$launcher does not exist; run: npm run build:dns-engine" >&2
  exit 1
fi

# socat also connects standard output to the device, where a JVM warning would become a packet.
exec "$launcher" "$@" >&2

#!/usr/bin/env bash
# Resolves names with dig through a real TUN device, the app's DNS engine and two dnsmasq upstreams.
set -euo pipefail

# shellcheck source=tools/dns-harness/namespace.sh
source "$(dirname "$0")/../tools/dns-harness/namespace.sh"
enter_namespace "$@"

readonly PRIMARY=198.51.100.1 SECONDARY=198.51.100.2 RESOLVER=192.0.2.2
readonly GAME_ADDRESS=203.0.113.7
failure_count=0

# Starts dnsmasq on address $1. It serves game.test, and large.test with 85 addresses (1,399 bytes with EDNS).
start_upstream() {
  local index records=("--host-record=game.test,$GAME_ADDRESS")
  for index in {1..85}; do records+=("--host-record=large.test,203.0.113.$index"); done
  dnsmasq --no-daemon --conf-file=/dev/null --no-resolv --no-hosts --local=/test/ --edns-packet-max=4096 \
    --bind-interfaces --listen-address="$1" "${records[@]}" 2>/dev/null &
}

# Usage: query_server SERVER DIG_ARGUMENT...
query_server() {
  dig -r +tries=1 +time=5 +nocookie "@$1" "${@:2}" 2>&1
}

wait_until_answering() {
  local deadline=$((SECONDS + 60))
  until [[ $(query_server "$1" +short game.test) == "$GAME_ADDRESS" ]]; do
    if ((SECONDS > deadline)); then
      echo "$1 did not answer within 60 s" >&2
      exit 1
    fi
    sleep 0.1
  done
}

# Usage: assert_match TEST_NAME EXPECTED_PATTERN ACTUAL_TEXT
assert_match() {
  if [[ $3 =~ $2 ]]; then
    echo "ok - $1"
  else
    printf 'not ok - %s\nexpected /%s/ in:\n%s\n' "$@"
    failure_count=$((failure_count + 1))
  fi
}

# Usage: assert_dig_output TEST_NAME EXPECTED_PATTERN DIG_ARGUMENT...
assert_dig_output() {
  assert_match "$1" "$2" "$(query_server "$RESOLVER" "${@:3}")"
}

# Prints the number of engine threads in process $1 and how often they have blocked.
count_wakeups() {
  awk '/^Name:/ { is_engine = $2 ~ /^dns-(reader|loop)$/ }
    is_engine && /^voluntary_ctxt_switches:/ { thread_count++; wakeup_count += $2 }
    END { print thread_count " threads, " wakeup_count " wake-ups" }' /proc/"$1"/task/*/status
}

# $1 is "add" or "delete".
change_upstream_addresses() {
  ip address "$1" "$PRIMARY/32" dev lo
  ip address "$1" "$SECONDARY/32" dev lo
}

stop_process() {
  kill "$1"
  wait "$1" || true
}

change_upstream_addresses add
start_upstream "$PRIMARY"
primary_pid=$!
start_upstream "$SECONDARY"
secondary_pid=$!
# Router solicitations on the new device would wake the engine.
if [[ -d /proc/sys/net/ipv6 ]]; then echo 1 >/proc/sys/net/ipv6/conf/default/disable_ipv6; fi
socat TUN:192.0.2.1/30,iff-no-pi,iff-up EXEC:"scripts/run-dns-engine.sh $PRIMARY $SECONDARY",nofork &
engine_pid=$!
for server in "$PRIMARY" "$SECONDARY" "$RESOLVER"; do wait_until_answering "$server"; done

assert_dig_output 'resolves a name' "^$GAME_ADDRESS\$" +short game.test
assert_dig_output 'relays NXDOMAIN' 'status: NXDOMAIN' missing.test
assert_dig_output 'relays a large answer intact' 'ANSWER: 85,.*rcvd: 1399' +bufsize=4096 +ignore large.test
assert_dig_output 'fits a truncated answer to 512 bytes' 'flags: qr rd ra;.*ANSWER: 30,' +noedns +ignore large.test
assert_dig_output 'resets TCP on port 53' 'connection refused' +tcp game.test
assert_dig_output 'resets TCP on port 853' 'connection refused' +tcp -p 853 game.test

change_upstream_addresses delete
assert_dig_output 'answers SERVFAIL without a route' 'status: SERVFAIL' game.test
change_upstream_addresses add
assert_dig_output 'resolves again when the route returns' "^$GAME_ADDRESS\$" +short game.test

stop_process "$primary_pid"
assert_dig_output 'resolves without the primary' "^$GAME_ADDRESS\$" +short game.test
stop_process "$secondary_pid"
assert_dig_output 'answers SERVFAIL when both servers are silent' 'status: SERVFAIL' game.test

sleep 1
wakeups_before_idle=$(count_wakeups "$engine_pid")
sleep 3
assert_match 'does not wake while idle' "^2 threads, ${wakeups_before_idle#*, }\$" "$(count_wakeups "$engine_pid")"

((failure_count == 0))

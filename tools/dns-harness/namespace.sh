# shellcheck shell=bash

# Runs the calling script again in new network and PID namespaces, from the project's root. The network
# namespace has only a loopback interface, and the kernel ends every process in it when the script exits.
# The user namespace grants CAP_NET_ADMIN there without root.
enter_namespace() {
  local script_path
  script_path=$(readlink -f "$0")
  if [[ ${QUICKSLOT_DNS_NAMESPACE:-} != "$script_path" ]]; then
    QUICKSLOT_DNS_NAMESPACE=$script_path \
      exec unshare --map-root-user --net --pid --mount-proc --kill-child "$script_path" "$@"
  fi
  # PID 1 ignores a signal for which it has no handler.
  trap 'exit 1' INT TERM
  ip link set lo up
  cd "$(dirname "$script_path")/.." || exit
}

export const BOOT_ID_COMMAND = "cat /proc/sys/kernel/random/boot_id";

/** Defines `run_with_timeout`, so that a command that hangs costs only its own section. */
export const TIMEOUT_FUNCTION =
  'run_with_timeout() { if command -v timeout >/dev/null; then timeout -s KILL 2 "$@"; else "$@"; fi; }';

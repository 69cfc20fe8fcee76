import type { SnippetSettings } from "~/lib/snippets/snippet";

/** By id. The demo servers run commands as the developer, so each of these only reads. */
export const DEMO_SNIPPETS: Record<string, Partial<SnippetSettings>> = {
  "disk-space": { title: "Check disk space", command: "df -h / && du -sh ~" },
  uptime: { title: "Uptime", command: "uptime", defaultServerId: "web-01", confirm: false },
  "os-version": {
    title: "OS version",
    command: "cat /etc/os-release",
    defaultServerId: "pi-hole",
    usesSudo: true,
  },
  "watch-load": {
    title: "Watch the load",
    command: [
      "for second in $(seq 60); do",
      "  now=$(date +%T)",
      String.raw`  printf '\033[32m%s\033[0m ' $now`,
      "  cat /proc/loadavg; sleep 1",
      "done",
    ].join("\n"),
    defaultServerId: "db-primary",
    confirm: false,
  },
};

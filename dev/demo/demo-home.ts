import { mkdirSync, symlinkSync, truncateSync, utimesSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { createTemporaryDirectory } from "~/test/temporary-directory";

const SECONDS_PER_DAY = 86_400;

const COMPOSE_FILE = `name: shop

services:
  web:
    image: nginx:1.25
    ports:
      - "80:80"
    volumes:
      - ./config/nginx.conf:/etc/nginx/conf.d/default.conf:ro
    restart: unless-stopped

  worker:
    image: shop/worker:3.8.1
    # Resizing large images needs more than this.
    mem_limit: 256m
    environment:
      CONCURRENCY: 8
    restart: on-failure:3
`;

const NGINX_CONFIG = `server {
    listen 80;
    server_name shop.example.com;
    client_max_body_size 20m;

    location / {
        proxy_pass http://api:3000;
        proxy_set_header Host $host;
    }
}
`;

const DEMO_FILES = [
  { path: "compose.yaml", ageDays: 2, mode: 0o644, content: COMPOSE_FILE },
  { path: "config/nginx.conf", ageDays: 0, mode: 0o644, content: NGINX_CONFIG },
  {
    path: "deploy.sh",
    ageDays: 21,
    mode: 0o750,
    content: "#!/bin/sh\nset -eu\n\ndocker compose up -d\n",
  },
  { path: "dump.sql.gz", ageDays: 0, mode: 0o600, content: "" },
  { path: "notes.md", ageDays: 67, mode: 0o644, content: "# Shop\n\nBackups run at **03:00**.\n" },
  { path: "releases/3.8.1/VERSION", ageDays: 2, mode: 0o644, content: "3.8.1\n" },
  { path: ".env", ageDays: 40, mode: 0o600, content: "LOG_LEVEL=info\n" },
];

/** Creates a temporary home directory with a few files to browse. */
export function createDemoHome(): string {
  const homeDirectory = createTemporaryDirectory();

  for (const { path, ageDays, mode, content } of DEMO_FILES) {
    const filePath = join(homeDirectory, path);
    const modifiedAtSec = Date.now() / 1000 - ageDays * SECONDS_PER_DAY;
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content, { mode });
    utimesSync(filePath, modifiedAtSec, modifiedAtSec);
  }
  truncateSync(join(homeDirectory, "dump.sql.gz"), 148 * BYTES_PER_MEGABYTE);
  symlinkSync("releases/3.8.1", join(homeDirectory, "current"));
  return homeDirectory;
}

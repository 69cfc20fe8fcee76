import { detectSyntax } from "~/lib/editor/syntax";

it.each([
  ["/etc/nginx/sites-enabled/default", "", "nginx"],
  ["/srv/nginx/compose.YML.bak", "", "yaml"],
  ["/etc/systemd/system/app.service", "", "ini"],
  ["/srv/.env.production", "", "ini"],
  ["/srv/Dockerfile", "", "dockerfile"],
  ["/usr/local/bin/backup", "#!/usr/bin/env python3\n", "python"],
  ["/srv/notes.txt", "text\n#!/bin/sh", null],
])("detects the syntax of %s", (path, text, expectedSyntax) => {
  expect(detectSyntax(path, text)).toBe(expectedSyntax);
});

import { Buffer } from "buffer";
import type { LocalFiles } from "~/lib/local-files/local-files";
import { createMemoryLocalFiles, type MemoryFile } from "~/test/fakes/memory-local-files";

async function pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<MemoryFile[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", multiple: allowsMultiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();

  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      content: Buffer.from(await file.arrayBuffer()),
    }))
  );
}

function shareFile({ name, content }: MemoryFile): void {
  const url = URL.createObjectURL(new Blob([new Uint8Array(content)]));
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

/** Picks with a file input and shares as a browser download. Files last until the page reloads. */
export function createBrowserLocalFiles(): LocalFiles {
  return createMemoryLocalFiles({ pickFiles, shareFile });
}

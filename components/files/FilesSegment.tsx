import { DirectoryBrowser } from "./DirectoryBrowser";
import { NewEntryButton } from "./NewEntryButton";
import { useOpenFile } from "~/hooks/useOpenFile";
import type { Server } from "~/lib/servers/server";

export function FilesSegment({ server }: { server: Server }) {
  const openFile = useOpenFile("screen");

  return (
    <DirectoryBrowser
      server={server}
      action={<NewEntryButton serverId={server.id} variant="plain" onOpenFile={openFile} />}
      onOpenFile={openFile}
    />
  );
}

import { ContentColumn } from "~/components/ui/ContentColumn";
import { useOpenFile } from "~/hooks/useOpenFile";
import type { Server } from "~/lib/servers/server";
import { DirectoryBrowser } from "./DirectoryBrowser";
import { NewEntryButton } from "./NewEntryButton";

export function FilesSegment({ server }: { server: Server }) {
  const openFile = useOpenFile("screen");

  return (
    <ContentColumn className="flex-1">
      <DirectoryBrowser
        server={server}
        action={<NewEntryButton serverId={server.id} variant="plain" onOpenFile={openFile} />}
        onOpenFile={openFile}
      />
    </ContentColumn>
  );
}

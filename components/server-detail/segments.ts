import type { ComponentType } from "react";
import { DockerSegment } from "~/components/docker/DockerSegment";
import { FilesSegment } from "~/components/files/FilesSegment";
import { OverviewSegment } from "~/components/overview/OverviewSegment";
import { TerminalSegment } from "~/components/terminal/TerminalSegment";
import type { Server } from "~/lib/servers/server";
import type { ServerSegment } from "~/stores/servers/server-selection-store";

interface SegmentDefinition {
  name: ServerSegment;
  /** Fills the space below the segmented control. */
  Content: ComponentType<{ server: Server }>;
}

export const SEGMENTS: SegmentDefinition[] = [
  { name: "overview", Content: OverviewSegment },
  { name: "docker", Content: DockerSegment },
  { name: "files", Content: FilesSegment },
  { name: "terminal", Content: TerminalSegment },
];

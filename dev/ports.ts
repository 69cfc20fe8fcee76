const DEFAULT_BASE_PORT = 8081;

/** The preview finds the bridge at its own port plus this offset. */
export const BRIDGE_PORT_OFFSET = 1;

/** Returns the consecutive ports of the dev servers. `HOSTGLASS_PORT` moves the whole range. */
export function getDevPorts() {
  const metro = Number(process.env.HOSTGLASS_PORT ?? DEFAULT_BASE_PORT);
  const preview = metro + 1;
  const bridge = preview + BRIDGE_PORT_OFFSET;
  return { metro, preview, bridge, firstDemoServer: bridge + 1 };
}

interface SshAddress {
  host: string;
  port?: string;
  username?: string;
}

/** Matches a cluster of ssh(1) options whose last one takes a value: `-p`, `-p22`, `-Ap`. */
const VALUE_OPTION_PATTERN = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const HOST_AND_PORT_PATTERN = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/;

function parseDestination(destination: string): SshAddress {
  const authority = destination.replace(/^(?:ssh|sftp):\/\/([^/]*).*$/, "$1");
  const separatorIndex = authority.lastIndexOf("@");
  const username = separatorIndex > 0 ? authority.slice(0, separatorIndex) : undefined;
  const endpoint = authority.slice(separatorIndex + 1);

  // An IPv6 address without brackets does not match, and has no port.
  const [, bracketedHost, plainHost, port] = HOST_AND_PORT_PATTERN.exec(endpoint) ?? [];
  return { host: bracketedHost ?? plainHost ?? endpoint, port, username };
}

function parseSshArguments(commandArguments: string[]): SshAddress | null {
  const remainingArguments = [...commandArguments];
  const options = new Map<string, string>();
  let destination: SshAddress | null = null;

  for (let token = remainingArguments.shift(); token; token = remainingArguments.shift()) {
    const [, optionName, attachedValue] = VALUE_OPTION_PATTERN.exec(token) ?? [];
    if (optionName) {
      const value = attachedValue || (remainingArguments.shift() ?? "");
      const [keyword = "", keywordValue = ""] = value.split("=");
      if (optionName === "o") options.set(keyword.toLowerCase(), keywordValue);
      else options.set(optionName, value);
    } else if (!token.startsWith("-")) {
      // The second operand starts the remote command.
      if (destination) break;
      destination = parseDestination(token);
    }
  }

  if (!destination) return null;
  return {
    host: destination.host,
    port: options.get("p") ?? options.get("port") ?? destination.port,
    username: options.get("l") ?? options.get("user") ?? destination.username,
  };
}

/** Splits `ssh -p 2222 me@host`, `ssh://me@host`, `me@host:2222` or `[::1]:22` into its fields. */
export function parseSshAddress(text: string): SshAddress {
  const trimmedText = text.trim().replace(/^\$\s+/, "");
  const tokens = trimmedText.match(/(?:"[^"]*"|'[^']*'|[^\s"'])+/g) ?? [];
  const [program, ...commandArguments] = tokens.map((token) => token.replace(/["']/g, ""));

  const commandAddress = program === "ssh" ? parseSshArguments(commandArguments) : null;
  return commandAddress ?? parseDestination(trimmedText);
}

import { readFileSync } from 'node:fs';

/** strace prints the port of an IPv4 or IPv6 socket address before its quoted host. */
const SOCKET_ADDRESS_PATTERN = /sin6?_port=htons\((\d+)\)[^"}]*"([^"]+)"/g;

/** Records where a command and its children connect or send datagrams. */
export function buildStracePrefix(outputPath: string) {
  return [
    // With --daemonize the command stays the direct child, and so receives signals.
    ...['strace', '--daemonize', '--follow-forks', '--seccomp-bpf', '--string-limit=0'],
    ...['--trace=connect,sendto,sendmsg,sendmmsg', '--abbrev=none', `--output=${outputPath}`],
  ];
}

/** Returns each `host:port` in the output of `buildStracePrefix`. */
export function listDestinations(outputPath: string) {
  const matches = readFileSync(outputPath, 'utf8').matchAll(SOCKET_ADDRESS_PATTERN);
  return new Set([...matches].map(([, port, host]) => `${host}:${port}`));
}

import { networkInterfaces } from 'node:os';

/** Bridges and tunnels that a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|veth|virbr|vmnet|bridge|utun|tun|tailscale)/i;

/** Returns this computer's IPv4 address on the local network. */
export function findLanAddress(): string {
  const configuredAddress = process.env.LAN_ADDRESS;
  if (configuredAddress) return configuredAddress;

  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('no local network address found; connect to a network or set LAN_ADDRESS');
  }
  return lanInterface.address;
}

import type { Schemas } from '@/lib/api/types';

export type DiscoveredDevice = Schemas['DiscoveredDevice'];
export type DeviceChannel = Schemas['DeviceChannel'];

export function getDeviceName(device: DiscoveredDevice): string {
  return device.name ?? device.model ?? 'Camera';
}

/** Returns "192.168.1.20 · DS-2CD2143", without a model that the name already has. */
export function describeDevice(device: DiscoveredDevice): string {
  const { host, model } = device;
  return model && !getDeviceName(device).includes(model) ? `${host} · ${model}` : host;
}

export function isChannelAvailable(channel: DeviceChannel): boolean {
  return !channel.isAdded && channel.mainStream !== null;
}

export function describeChannel({ isAdded, mainStream }: DeviceChannel): string {
  if (isAdded) return 'Already added';
  if (!mainStream) return 'Set its video encoding to H.264 or H.265 to add it';
  return `${mainStream.width} × ${mainStream.height}`;
}

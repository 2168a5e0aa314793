import { BlockList, isIPv4 } from 'node:net';
import app from '../../../app.json';
import { SIGN_IN_RETURN_PATH } from '../contract';

const localNetworks = new BlockList();
localNetworks.addSubnet('127.0.0.0', 8);
localNetworks.addSubnet('10.0.0.0', 8);
localNetworks.addSubnet('172.16.0.0', 12);
localNetworks.addSubnet('192.168.0.0', 16);

export function isLocalAddress(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { hostname } = new URL(address);
  return hostname === 'localhost' || (isIPv4(hostname) && localNetworks.check(hostname));
}

/** A build of the app, or Expo Go or a browser served from this network. */
export function isDevelopmentRedirect(uri: string): boolean {
  return uri === `${app.expo.scheme}://${SIGN_IN_RETURN_PATH}` || (/^(exp|http):/.test(uri) && isLocalAddress(uri));
}

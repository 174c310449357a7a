import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { DeviceError } from './device-error.js';
import { isInKorea } from '../../domain/areas.js';

const POSITION_TIMEOUT_MS = 15_000;

/** Resolves with { lat, lng }, or rejects with a DeviceError that says why not. */
export async function getPositionInKorea() {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) throw new DeviceError('locationDenied');

  const { coords } = await pTimeout(Location.getCurrentPositionAsync(), {
    milliseconds: POSITION_TIMEOUT_MS,
  }).catch((cause) => {
    throw new DeviceError('locationUnavailable', { cause });
  });
  const position = { lat: coords.latitude, lng: coords.longitude };
  if (!isInKorea(position)) throw new DeviceError('outsideKorea');
  return position;
}

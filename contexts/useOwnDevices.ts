import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ownDevices } from '@/services/people/knownDevices';
import type { KnownDevice } from '@/services/storage/state';
import { useLocalState, useMessenger } from './messenger';

export type LinkedDevice = KnownDevice & { label: string; lastSeenAt: number; isThis: boolean };

type OwnDevices = {
  /** This one first. */
  devices: LinkedDevice[];
  /** This device has yet to be approved. */
  isWaiting: boolean;
  recoveryCode: KnownDevice | undefined;
};

export function useOwnDevices(): OwnDevices {
  const { deviceId } = useMessenger();
  const known = useLocalState(useShallow(ownDevices));
  const described = useLocalState(({ account }) => account.devices);
  return useMemo(() => {
    const devices = known
      .filter(({ kind }) => kind !== 'recovery')
      .map((device) => {
        const { label = '', lastSeenAt = device.linkedAt } =
          described.find(({ id }) => id === device.id) ?? {};
        return { ...device, label, lastSeenAt, isThis: device.id === deviceId };
      })
      .sort((one, other) => Number(other.isThis) - Number(one.isThis));
    return {
      devices,
      isWaiting: devices.some(({ isThis, approved }) => isThis && !approved),
      recoveryCode: known.findLast(({ kind }) => kind === 'recovery'),
    };
  }, [known, described, deviceId]);
}

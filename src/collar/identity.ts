import { Buffer } from 'buffer';
import type { Characteristic, RadioConnection } from '../ports/radio';
import { batteryCodec, GATT, PROTOCOL, versionCodec } from './fencesBle';

export interface CollarIdentity {
  model: string;
  firmware: string;
  batteryPct: number | null;
}

export type PairingFault = 'unreachable' | 'unknownVersion' | 'notBonded';

export const speaksOurProtocol = async (connection: RadioConnection) =>
  versionCodec.decode(await connection.read(GATT.version))?.major ===
  PROTOCOL.major;

/** Bonds with a collar and reads what it is. */
export async function readIdentity(
  connection: RadioConnection,
): Promise<CollarIdentity | PairingFault> {
  const readText = async (characteristic: Characteristic) =>
    Buffer.from(await connection.read(characteristic))
      .toString('utf8')
      .replaceAll('\0', '');
  let fault: PairingFault = 'unreachable';
  try {
    await connection.opened;
    if (!(await speaksOurProtocol(connection))) {
      return 'unknownVersion';
    }
    const identity = {
      model: await readText(GATT.model),
      firmware: await readText(GATT.firmware),
      batteryPct: batteryCodec.decode(await connection.read(GATT.battery)),
    };
    // Status is the first encrypted read, so this is where bonding happens or fails.
    fault = 'notBonded';
    await connection.read(GATT.status);
    return identity;
  } catch {
    return fault;
  }
}

import { frameCodec } from '../../src/collar/fencesBle';

/** Records each frame handed to the radio. `nextWrite` stands in for one write, to fail or delay it. */
export function tapRadio(radio, time) {
  const tap = {
    frames: [],
    nextWrite: null,
    onFrame: null,
    radio: {
      ...radio,
      connect(bleId, options) {
        const connection = radio.connect(bleId, options);
        return {
          ...connection,
          write(characteristic, bytes) {
            tap.frames.push({ atMs: time.now(), ...frameCodec.decode(bytes) });
            tap.onFrame?.(tap.frames.at(-1));
            const write = () => connection.write(characteristic, bytes);
            const standIn = tap.nextWrite;
            tap.nextWrite = null;
            return standIn ? standIn(write) : write();
          },
        };
      },
    },
  };
  return tap;
}

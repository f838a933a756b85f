import type { Pulse } from '../domain/pulse';
import type { Characteristic, Radio } from '../ports/radio';
import {
  ackCodec,
  batteryCodec,
  frameCodec,
  GATT,
  positionCodec,
  SEQUENCE_COUNT,
  statusCodec,
  type AckResult,
} from './fencesBle';
import { speaksOurProtocol } from './identity';
import { createInbox, type LinkEvent } from './inbox';
import { createSlot, type Timeline } from './timeline';
import type { UptimeEstimate } from './uptimeEstimate';

const HANDSHAKE_MS = 10_000;
const ANSWER_MS = 5000;
const ANCHOR_PERIOD_MS = 60_000;
const READS_PER_ANCHOR = 6;

export type Receipt = AckResult | 'writeFailed';
export type WriteResult = 'written' | 'busy' | 'disconnected';

export interface Session {
  /** Whether the radio has connected, though the handshake may still be running. */
  hasOpened(): boolean;
  write(
    pulse: Pulse,
    notAfter: number,
    onReceipt?: (receipt: Receipt) => void,
  ): WriteResult;
  anchorUptime(): void;
  /** Ends it without calling `onEnded`. */
  close(): void;
}

interface SessionOptions {
  radio: Radio;
  timeline: Timeline;
  uptime: UptimeEstimate;
  bleId: string;
  waitForRange: boolean;
  emit: (event: LinkEvent) => void;
  onEnded: () => void;
}

/** One attempt and the connection it makes. Its first `link` event means discovered, subscribed and anchored. */
export function openSession(options: SessionOptions): Session {
  const { radio, timeline, uptime, bleId, waitForRange } = options;
  const receipts = new Map<number, (receipt: Receipt) => void>();
  const handshakeLimit = createSlot(timeline);
  const nextAnchor = createSlot(timeline);
  let phase: 'connecting' | 'opened' | 'ready' | 'closed' = 'connecting';
  let isAnchoring = false;
  let isWriting = false;
  let sequence = 0;

  const isClosed = () => phase === 'closed';
  const emit = (event: LinkEvent) => !isClosed() && options.emit(event);
  const inbox = createInbox(uptime, emit);
  const connection = radio.connect(bleId, { waitForRange, onLost: end });

  function close() {
    phase = 'closed';
    handshakeLimit.clear();
    nextAnchor.clear();
    connection.close();
  }

  function end() {
    if (!isClosed()) {
      close();
      options.onEnded();
    }
  }

  const answered = <Answer>(request: Promise<Answer>) =>
    request.finally(timeline.after(ANSWER_MS, end));

  async function readBelievableStatus() {
    for (let reads = 0; reads < READS_PER_ANCHOR && !isClosed(); reads++) {
      const accept = uptime.beginRead();
      const status = await answered(connection.read(GATT.status)).then(
        bytes => statusCodec.decode(bytes),
        () => null,
      );
      if (status && !isClosed() && accept(status.uptimeMs)) {
        return status;
      }
    }
    return null;
  }

  async function anchor() {
    const countBeforeRead = inbox.waitingCount();
    const status = await readBelievableStatus();
    if (!status || isClosed()) {
      end();
      return;
    }
    phase = 'ready';
    isAnchoring = false;
    handshakeLimit.clear();
    nextAnchor.after(ANCHOR_PERIOD_MS, anchorUptime);
    inbox.settle(status, countBeforeRead);
    afterMessage();
  }

  function anchorUptime() {
    if (phase === 'ready' && !isAnchoring) {
      isAnchoring = true;
      void anchor();
    }
  }

  function afterMessage() {
    if (inbox.waitingCount() > 0) {
      anchorUptime();
    }
    timeline.runDue();
  }

  function listen<Message>(
    characteristic: Characteristic,
    codec: { decode(bytes: Uint8Array): Message | null },
    take: (message: Message) => void,
  ) {
    connection.subscribe(characteristic, bytes => {
      const message = isClosed() ? null : codec.decode(bytes);
      if (message !== null) {
        take(message);
        afterMessage();
      }
    });
  }

  function giveReceipt(frameSequence: number, receipt: Receipt) {
    const onReceipt = receipts.get(frameSequence);
    // A write can report failure and still have arrived, so its ack stays welcome.
    if (receipt !== 'writeFailed') {
      receipts.delete(frameSequence);
    }
    onReceipt?.(receipt);
  }

  async function handshake() {
    await connection.opened;
    if (isClosed()) {
      return;
    }
    phase = 'opened';
    handshakeLimit.after(HANDSHAKE_MS, end);
    const isCompatible = await speaksOurProtocol(connection);
    const pct = batteryCodec.decode(await connection.read(GATT.battery));
    if (!isCompatible || isClosed()) {
      end();
      return;
    }
    listen(GATT.position, positionCodec, message => inbox.receive(message));
    listen(GATT.status, statusCodec, message => inbox.receive(message));
    listen(GATT.battery, batteryCodec, level =>
      emit({ type: 'battery', pct: level }),
    );
    listen(GATT.ack, ackCodec, ack => {
      giveReceipt(ack.sequence, ack.result);
      if (ack.result === 'expired') {
        anchorUptime();
      }
    });
    if (pct !== null) {
      emit({ type: 'battery', pct });
    }
    await anchor();
  }

  handshake().catch(end);

  return {
    hasOpened: () => phase !== 'connecting',
    write(pulse, notAfter, onReceipt) {
      if (phase !== 'ready') {
        return 'disconnected';
      }
      if (isWriting) {
        return 'busy';
      }
      isWriting = true;
      sequence = (sequence + 1) % SEQUENCE_COUNT;
      const frame = {
        sequence,
        expiryUptimeMs: uptime.uptimeAt(notAfter),
        pulse,
      };
      receipts.delete(sequence);
      if (onReceipt) {
        receipts.set(sequence, onReceipt);
      }
      void answered(connection.write(GATT.command, frameCodec.encode(frame)))
        .catch(() => giveReceipt(frame.sequence, 'writeFailed'))
        .finally(() => {
          isWriting = false;
        });
      return 'written';
    },
    anchorUptime,
    close,
  };
}

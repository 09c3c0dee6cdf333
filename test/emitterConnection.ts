import { EventEmitter } from 'node:events';
import type { RealtimeConnection } from '../src/api/realtimeConnection';
import type {
  Broadcast,
  BroadcastName,
} from '../src/contract/competitionEvents';
import type {
  SocketAcknowledgment,
  SocketEvent,
} from '../src/contract/socketEvent';

/** A stand-in for Socket.IO: a local event emitter with the same event names. */
export class EmitterConnection implements RealtimeConnection {
  readonly emittedNames: string[] = [];
  /** The revision that a join is acknowledged with. */
  serverRevision = 0;
  private readonly emitter = new EventEmitter();

  addListener<Payload>(name: string, listener: (payload: Payload) => void) {
    this.emitter.on(name, listener);
  }

  async emitEvent<E extends SocketEvent>(event: E) {
    this.emittedNames.push(event.name);
    return {
      data: { revision: this.serverRevision },
    } as SocketAcknowledgment<E>;
  }

  close() {
    this.emitter.removeAllListeners();
  }

  setConnected(isConnected: boolean) {
    this.emitter.emit(isConnected ? 'connect' : 'disconnect');
  }

  deliverBroadcast(name: BroadcastName, broadcast: Broadcast) {
    this.emitter.emit(name, broadcast);
  }
}

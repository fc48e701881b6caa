/** Replaces socket.io-client in Jest. A socket stays disconnected until a test connects it. */
import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

type EventHandler = (eventName: string, payload: never) => Promise<unknown> | unknown;

class FakeSocket {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private handleEvent: EventHandler = () => undefined;
  id: string | undefined;
  connected = false;
  active = true;

  on(eventName: string, listener: (payload: unknown) => void) {
    this.listeners.on(eventName, listener);
    return this;
  }

  off(eventName: string, listener: (payload: unknown) => void) {
    this.listeners.off(eventName, listener);
    return this;
  }

  timeout() {
    return this;
  }

  emit(eventName: string, payload: unknown) {
    this.emitWithAck(eventName, payload).catch(() => undefined);
  }

  async emitWithAck(eventName: string, payload: unknown) {
    return this.handleEvent(eventName, payload as never);
  }

  disconnect() {
    this.connected = false;
  }

  /** `handleEvent` returns each acknowledgement, or throws for one that is lost. */
  async acceptConnection(handleEvent: EventHandler = this.handleEvent) {
    this.handleEvent = handleEvent;
    this.id = String(++connectionCount);
    this.connected = true;
    await this.receiveEvent('connect');
  }

  async dropConnection() {
    this.connected = false;
    await this.receiveEvent('disconnect', 'transport close');
  }

  async receiveEvent(eventName: string, payload?: unknown) {
    await act(async () => {
      this.listeners.emit(eventName, payload);
    });
  }
}

let connectionCount = 0;
let latestSocket: FakeSocket | undefined;

export function io(): FakeSocket {
  latestSocket = new FakeSocket();
  return latestSocket;
}

export function getFakeSocket(): FakeSocket {
  if (!latestSocket) throw new Error('the app has not opened a socket');
  return latestSocket;
}

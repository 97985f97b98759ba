import type { PushGateway, PushMessage, PushPermissionStatus, Unsubscribe } from '@/services';

type PushListener = (message: PushMessage) => void;

/** Keeps notifications in memory and emits the events that the operating system would. */
export class FakePushGateway implements PushGateway {
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  displayedMessages: PushMessage[] = [];

  private readonly receiveListeners = new Set<PushListener>();
  private readonly tapListeners = new Set<PushListener>();

  constructor(public permissionStatus: PushPermissionStatus = 'undetermined') {}

  async getPermissionStatus(): Promise<PushPermissionStatus> {
    return this.permissionStatus;
  }

  async register(): Promise<PushPermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.promptCount += 1;
      this.permissionStatus = this.promptAnswer;
    }
    return this.permissionStatus;
  }

  async display(message: PushMessage): Promise<void> {
    if (this.permissionStatus !== 'granted') return;
    this.displayedMessages = [
      ...this.displayedMessages.filter(({ id }) => id !== message.id),
      message,
    ];
    this.emitReceive(message);
  }

  async dismissAll(): Promise<void> {
    this.displayedMessages = [];
  }

  onReceive(listener: PushListener): Unsubscribe {
    this.receiveListeners.add(listener);
    return () => this.receiveListeners.delete(listener);
  }

  onTap(listener: PushListener): Unsubscribe {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  emitReceive(message: PushMessage): void {
    this.receiveListeners.forEach((listener) => listener(message));
  }

  emitTap(message: PushMessage): void {
    this.displayedMessages = this.displayedMessages.filter(({ id }) => id !== message.id);
    this.tapListeners.forEach((listener) => listener(message));
  }
}

import type { Network } from "@/services/services";
import { BackoffTimer } from "@/services/sync/backoff";

// A socket that lasted this long was healthy, so its successor starts with the shortest delay.
const HEALTHY_DURATION_MS = 30_000;

interface RevisionSocketOptions {
  apiUrl: string;
  network: Network;
  getCredentials: () => { token: string | null; profileId: string };
  shouldReconnect: () => boolean;
  onRevision: (revision: number) => void;
  onDisconnect: () => void;
}

/** Listens for the barn's new revisions, and reconnects for as long as it is enabled. */
export class RevisionSocket {
  private readonly backoffTimer = new BackoffTimer();
  private socket: ReturnType<Network["openSocket"]> | null = null;

  constructor(private readonly options: RevisionSocketOptions) {}

  setEnabled(isEnabled: boolean): void {
    this.backoffTimer.cancelRetry();
    if (this.socket) {
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    if (isEnabled) this.openSocket();
  }

  private openSocket(): void {
    const { apiUrl, network, getCredentials, shouldReconnect, onRevision, onDisconnect } =
      this.options;
    const openedAtMs = Date.now();
    const socket = network.openSocket(`${apiUrl.replace(/^http/, "ws")}/sync/updates`);
    this.socket = socket;
    socket.onopen = () => {
      if (this.socket === socket) socket.send(JSON.stringify(getCredentials()));
    };
    socket.onmessage = ({ data }) => onRevision(JSON.parse(data).revision);
    socket.onclose = () => {
      this.socket = null;
      if (Date.now() - openedAtMs > HEALTHY_DURATION_MS) this.backoffTimer.resetDelay();
      if (shouldReconnect()) this.backoffTimer.scheduleRetry(() => this.openSocket());
      onDisconnect();
    };
  }
}

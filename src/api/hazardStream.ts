import type { BoundingBox, Hazard } from './types';

export interface HazardStreamListener {
  onOpen(): void;
  onHazard(hazard: Hazard): void;
  onClose(): void;
}

export interface HazardStreamConnection {
  /** Call it only after `onOpen`. */
  setBoundingBox(bbox: BoundingBox): void;
  /** The listener receives nothing after this call. */
  close(): void;
}

/** One WebSocket connection to the new reports inside a bounding box. */
export interface HazardStream {
  connect(listener: HazardStreamListener): HazardStreamConnection;
}

export function createHazardStream(apiUrl: string): HazardStream {
  return {
    connect(listener) {
      const socket = new WebSocket(
        `${apiUrl.replace(/^http/, 'ws')}/hazards/stream`,
      );
      socket.onopen = () => listener.onOpen();
      socket.onclose = () => listener.onClose();
      socket.onmessage = (event) => {
        const message: { hazard?: Hazard } = JSON.parse(event.data);
        if (message.hazard) listener.onHazard(message.hazard);
      };
      return {
        setBoundingBox: (bbox) => socket.send(JSON.stringify({ bbox })),
        close() {
          socket.onopen = socket.onclose = socket.onmessage = null;
          socket.close();
        },
      };
    },
  };
}

import type { BellLink } from './bellLink';
import { encodeFrame } from './frameCodec';
import type { CommandFrame } from './frames';

export interface FrameQueue {
  enqueue(frame: CommandFrame): void;
  clear(): void;
}

/** Writes one frame at a time. Only the latest bearing waits, and every other frame goes before it. */
export function createFrameQueue(
  link: Pick<BellLink, 'write'>,
  onWriteError: () => void,
): FrameQueue {
  let pendingFrames: CommandFrame[] = [];
  let isWriting = false;

  function takeNextFrame(): CommandFrame | undefined {
    const cueIndex = pendingFrames.findIndex(({ type }) => type !== 'bearing');
    return pendingFrames.splice(Math.max(0, cueIndex), 1)[0];
  }

  async function writePendingFrames(): Promise<void> {
    isWriting = true;
    for (let frame = takeNextFrame(); frame; frame = takeNextFrame()) {
      await link.write(encodeFrame(frame)).catch(onWriteError);
    }
    isWriting = false;
  }

  return {
    enqueue(frame) {
      if (['bearing', 'arrival', 'rideEnd'].includes(frame.type)) {
        pendingFrames = pendingFrames.filter(({ type }) => type !== 'bearing');
      }
      pendingFrames.push(frame);
      if (!isWriting) void writePendingFrames();
    },
    clear() {
      pendingFrames = [];
    },
  };
}

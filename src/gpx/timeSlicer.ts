const SLICE_DURATION_MS = 25;
/** The number of items between two reads of the clock. */
const BATCH_SIZE = 200;

/** Divides one long computation into slices, between which the event loop handles touches and renders. */
export interface TimeSlicer {
  /** Yields to the event loop when the current slice has lasted SLICE_DURATION_MS. */
  yieldIfDue(): Promise<void>;
  forEach<Item>(
    items: Item[],
    visitItem: (item: Item, index: number) => void,
  ): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = performance.now();

  async function yieldIfDue(): Promise<void> {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = performance.now();
  }

  return {
    yieldIfDue,
    async forEach(items, visitItem) {
      for (let start = 0; start < items.length; start += BATCH_SIZE) {
        items
          .slice(start, start + BATCH_SIZE)
          .forEach((item, index) => visitItem(item, start + index));
        await yieldIfDue();
      }
    },
  };
}

import { useState } from 'react';

interface ChartSelectionOptions<Item> {
  /** Must not be empty. */
  items: Item[];
  countItemEvents: (item: Item) => number;
  formatItem: (item: Item) => string;
  onOpen: (item: Item) => void;
}

/** The selected bar or cell of a chart, which is the busiest until the user selects another. */
export function useChartSelection<Item>({
  items,
  countItemEvents,
  formatItem,
  onOpen,
}: ChartSelectionOptions<Item>) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const eventCounts = items.map(countItemEvents);
  const maxCount = Math.max(...eventCounts);
  const index = selectedIndex ?? eventCounts.lastIndexOf(maxCount);

  function getItem(itemIndex: number): Item {
    const item = items[itemIndex];
    if (item === undefined)
      throw new RangeError(`index ${itemIndex} is outside ${items.length} items`);
    return item;
  }

  const eventCount = countItemEvents(getItem(index));
  return {
    index,
    itemCount: items.length,
    title: formatItem(getItem(index)),
    eventCount,
    maxCount,
    isPeak: eventCount === maxCount,
    isDefault: selectedIndex === undefined,
    selectItem: setSelectedIndex,
    openItem(itemIndex: number) {
      setSelectedIndex(itemIndex);
      onOpen(getItem(itemIndex));
    },
  };
}

export type ChartSelection = ReturnType<typeof useChartSelection>;

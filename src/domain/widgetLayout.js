const isTile = (widget) => widget.type !== 'gauge' && widget.type !== 'trend';

/** Returns the columns of the row that starts with `first`. */
function takeRow([first, second, third]) {
  if (!second || first.type === 'trend' || second.type === 'trend') return [[first]];
  const canStackThird = third && isTile(third) && isTile(first) !== isTile(second);
  if (!canStackThird) return [[first], [second]];
  return isTile(first) ? [[first, third], [second]] : [[first], [second, third]];
}

/**
 * Packs `widgets`, in order, into rows of one or two columns of widgets. A trend takes a whole
 * row, and a gauge is as tall as two tiles.
 */
export function arrangeWidgets(widgets) {
  const rows = [];
  for (let index = 0; index < widgets.length; index += rows.at(-1).flat().length) {
    rows.push(takeRow(widgets.slice(index, index + 3)));
  }
  return rows;
}

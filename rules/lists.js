/** `items` in order, `size` at a time. */
export const slicesOf = (items, size) =>
	Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
		items.slice(index * size, (index + 1) * size),
	);

/** Whether an address leads to the computer that opens it, and so nowhere on any other. */
export const isOnThisComputer = (url) =>
	/^https?:\/\/(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])([:/]|$)/i.test(url);

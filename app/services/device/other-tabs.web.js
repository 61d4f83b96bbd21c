/** `listener` gets the key of whatever another tab of the app writes to the device or removes. */
export const onStoredElsewhere = (listener) =>
	addEventListener("storage", ({ key }) => listener(key ?? ""));

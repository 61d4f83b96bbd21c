import { useState } from "react";
import { alarms } from "../../services/device/alarms";

/** Gives the press that asks a browser to allow notifications, while there is something to ask. */
export function useNotificationPermission() {
	const [isOpen, setIsOpen] = useState(alarms.awaitsPress);

	return isOpen ? () => alarms.askOnPress().then(() => setIsOpen(false)) : null;
}

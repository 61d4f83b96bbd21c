import { useState } from "react";
import ListRow from "../ui/ListRow";

/** A line that shows a setting. Its child function gets `close`, and gives the sheet that changes it. */
export default function SettingRow({ children, ...props }) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<ListRow onPress={() => setIsOpen(true)} {...props} />
			{isOpen && children(() => setIsOpen(false))}
		</>
	);
}

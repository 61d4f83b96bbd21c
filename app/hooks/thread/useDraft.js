import { useEffect, useState } from "react";
import { draftShelf } from "../../services/storage";

/** Text that is kept on the device until it is sent, so that it survives leaving the screen. */
export function useDraft(key) {
	const [text, setText] = useState("");
	useEffect(() => {
		draftShelf.read(key).then((kept) => kept && setText((typed) => typed || kept));
	}, [key]);

	function change(next) {
		setText(next);
		// With no room on the device the text is still on screen.
		(next ? draftShelf.write(key, next) : draftShelf.remove(key)).catch(() => {});
	}
	return [text, change];
}

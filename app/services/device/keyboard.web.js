export const keyboard = {
	/** Takes the focus into `element`, where Escape calls `leave`. Gives a function that returns it. */
	enter(element, leave) {
		const origin = document.activeElement;
		const onKey = ({ key, target }) =>
			key === "Escape" && !target.matches("input, textarea") && leave();

		element.addEventListener("keydown", onKey);
		element.focus({ preventScroll: true });

		return () => {
			element.removeEventListener("keydown", onKey);
			if (document.activeElement === document.body) origin.focus({ preventScroll: true });
		};
	},
};

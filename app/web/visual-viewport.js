/**
 * Fits the page into what a keyboard leaves of the screen. iOS Safari lays its keyboard over the
 * page, and ignores the viewport's `interactive-widget`.
 */
export function followVisualViewport() {
	function fit() {
		const { height, offsetTop, scale } = visualViewport;
		// Zooming in shrinks the visual viewport too, and must not change the layout.
		const isCovered = scale <= 1.01 && height < document.documentElement.clientHeight - 1;

		// A transform makes dialogs, whose position is fixed, keep to the body as well.
		document.body.style.transform = isCovered ? `translateY(${offsetTop}px)` : "";
		document.body.style.height = isCovered ? `${height}px` : "";
	}

	for (const name of ["resize", "scroll"]) visualViewport.addEventListener(name, fit);
}

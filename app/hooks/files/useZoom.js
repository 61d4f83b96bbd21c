import { useState } from "react";

const MOST_ZOOM = 12;
const WHOLE = { zoom: 1, left: 0, top: 0 };

/** A picture that fills a frame at zoom 1, and can be enlarged and moved about without leaving it. */
export function useZoom() {
	const [frame, setFrame] = useState({ width: 0, height: 0 });
	const [view, setView] = useState(WHOLE);

	const inFrame = ({ zoom, left, top }) => ({
		zoom,
		left: within(left, frame.width * (1 - zoom), 0),
		top: within(top, frame.height * (1 - zoom), 0),
	});

	/** What is at `x` and `y` in the frame stays there. */
	const zoomBy = (factor, x = frame.width / 2, y = frame.height / 2) =>
		setView(({ zoom, left, top }) => {
			const next = within(zoom * factor, 1, MOST_ZOOM);
			const growth = next / zoom;
			return inFrame({ zoom: next, left: x - (x - left) * growth, top: y - (y - top) * growth });
		});

	const { zoom, left, top } = inFrame(view);
	return {
		isWhole: zoom === 1,
		placement: { left, top, width: frame.width * zoom, height: frame.height * zoom },
		onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
		zoomBy,
		moveBy: (x, y) => setView((now) => inFrame({ ...now, left: now.left + x, top: now.top + y })),
		showWhole: () => setView(WHOLE),
	};
}

const within = (value, least, most) => Math.min(most, Math.max(least, value));

import { useEffect, useState } from "react";
import { RADIUS } from "../../constants/Theme";
import { useTheme } from "../../hooks/theme/useTheme";
import { View } from "../ui/primitives";

const hasMouse = matchMedia("(pointer: fine)").matches;

const EDGE = 96;
const PIXELS_A_FRAME = 20;

// The card as it was picked up, so that a colleague's move meanwhile makes the drop stale.
let dragged = null;
const hold = (card) => void (dragged = card);

export function DragSource({ card, isOn, style, children }) {
	function start(event) {
		hold(card);
		event.dataTransfer.setData("application/x-order", card.id);
		event.dataTransfer.effectAllowed = "move";
	}
	return (
		<View
			draggable={isOn && hasMouse}
			style={style}
			onDragStart={start}
			onDragEnd={() => hold(null)}
		>
			{children}
		</View>
	);
}

export function DropZone({ stageId, onDrop, children }) {
	const { colors } = useTheme();
	const [isOver, setIsOver] = useState(false);

	function hover(event) {
		if (!dragged || dragged.stage_id === stageId) return;
		event.preventDefault();
		setIsOver(true);
	}
	function drop(event) {
		event.preventDefault();
		setIsOver(false);
		if (dragged) onDrop(dragged, stageId);
		// The card may leave the page before its drag is reported to have ended.
		hold(null);
	}
	const style = {
		display: "flex",
		flexDirection: "column",
		flex: 1,
		minHeight: 0,
		borderRadius: RADIUS.lg,
		outline: isOver ? `2px dashed ${colors.brand}` : "none",
		outlineOffset: -2,
	};
	return (
		<div style={style} onDragOver={hover} onDragLeave={() => setIsOver(false)} onDrop={drop}>
			{children}
		</div>
	);
}

/** A card that is held near a side of the `pager` scrolls it, faster the nearer it is. */
export function useScrollAtEdges(pager) {
	useEffect(() => {
		const element = pager.current.getScrollableNode();
		let pointerX;
		let frame = null;

		function scroll() {
			const { left, right } = element.getBoundingClientRect();
			const depthAt = (gap) => Math.min(1, Math.max(0, 1 - gap / EDGE));

			element.scrollLeft += PIXELS_A_FRAME * (depthAt(right - pointerX) - depthAt(pointerX - left));
			frame = dragged && requestAnimationFrame(scroll);
		}

		function follow(event) {
			pointerX = event.clientX;
			if (dragged && frame === null) scroll();
		}

		element.addEventListener("dragover", follow);
		return () => {
			element.removeEventListener("dragover", follow);
			cancelAnimationFrame(frame);
		};
	}, [pager]);
}

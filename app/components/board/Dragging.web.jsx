import { useState } from "react";
import { RADIUS } from "../../constants/Theme";
import { useTheme } from "../../hooks/theme/useTheme";

const hasMouse = matchMedia("(pointer: fine)").matches;

// The card as it was picked up, so that a colleague's move meanwhile makes the drop stale.
let dragged = null;
const hold = (card) => void (dragged = card);

export function DragSource({ card, isOn, children }) {
	function start(event) {
		hold(card);
		event.dataTransfer.setData("application/x-order", card.id);
		event.dataTransfer.effectAllowed = "move";
	}
	return (
		<div
			draggable={isOn && hasMouse}
			style={{ display: "grid", gridTemplateColumns: "minmax(0, 1fr)" }}
			onDragStart={start}
			onDragEnd={() => hold(null)}
		>
			{children}
		</div>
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
	}
	const style = {
		display: "flex",
		flexDirection: "column",
		flex: 1,
		minHeight: 0,
		borderRadius: RADIUS.xl,
		outline: isOver ? `2px dashed ${colors.brand}` : "none",
		outlineOffset: -2,
	};
	return (
		<div style={style} onDragOver={hover} onDragLeave={() => setIsOver(false)} onDrop={drop}>
			{children}
		</div>
	);
}

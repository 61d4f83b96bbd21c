import { useRef, useState } from "react";
import { View } from "react-native";
import Button, { IconButton } from "./Button";
import { lazyOverlay } from "./lazyPart";

const MenuList = lazyOverlay(() => import("./paper/MenuList"));

/**
 * A button that opens `items`, each `{ label, icon, isDestructive, onPress }`. It shows its `text`,
 * or else its icon alone.
 */
export default function Menu({ label, text, icon = "ellipsis-horizontal", items, ...props }) {
	const button = useRef(null);
	const [corner, setCorner] = useState(null);
	const [isOpen, setIsOpen] = useState(false);

	function open() {
		button.current.measureInWindow((x, y, width, height) =>
			setCorner({ x: x + width, y: y + height }),
		);
		setIsOpen(true);
	}

	const opener = {
		icon,
		"aria-haspopup": "menu",
		"aria-expanded": isOpen,
		onPress: open,
		...props,
	};

	return (
		<View ref={button} collapsable={false}>
			{text ? (
				<Button label={text} name={label} {...opener} />
			) : (
				<IconButton label={label} {...opener} />
			)}
			{isOpen && (
				<MenuList
					label={label ?? text}
					corner={corner}
					items={items.filter(Boolean)}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</View>
	);
}

import { fontUrl, glyphs } from "virtual:icons";

document.fonts.add(new FontFace("Ionicons", `url(${fontUrl})`));

export default function Glyph({ name, size, color }) {
	return (
		<span
			aria-hidden
			style={{
				font: `${size}px/1 Ionicons`,
				width: size,
				height: size,
				color,
				flexShrink: 0,
				userSelect: "none",
			}}
		>
			{glyphs[name]}
		</span>
	);
}

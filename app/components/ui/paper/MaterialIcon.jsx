import Glyph from "../Glyph";

const IONICON_FOR = {
	"checkbox-blank-outline": "square-outline",
	"checkbox-marked": "checkbox",
	"chevron-left": "chevron-back",
	"chevron-right": "chevron-forward",
	"menu-down": "caret-down",
	"menu-up": "caret-up",
};

/** Both bundlers give Paper this in place of the 1.3 MB Material icon font. */
export default function MaterialIcon({ name, size, color }) {
	return <Glyph aria-hidden name={IONICON_FOR[name] ?? name} size={size} color={color} />;
}

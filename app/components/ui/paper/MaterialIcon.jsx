// Both bundlers give Paper this in place of the 1.3 MB Material icon font. Paper loads it with
// require(), so whatever it imported could not be split, and would all land in the first script.
import { createContext, use } from "react";

const IONICON_FOR = {
	"chevron-left": "chevron-back",
	"chevron-right": "chevron-forward",
	"menu-down": "caret-down",
	"menu-up": "caret-up",
};

/** Holds the Ionicons component. */
export const IconFont = createContext(null);

export default function MaterialIcon({ name, size, color }) {
	const Ionicons = use(IconFont);

	// eslint-disable-next-line react-hooks/static-components -- it is always the same component
	return <Ionicons aria-hidden name={IONICON_FOR[name] ?? name} size={size} color={color} />;
}

// Amber and red are kept for deadlines, and red for errors too, so the brand colour is sky.
const PALETTES = {
	dark: {
		page: "#0C0F17",
		card: "#151923",
		raised: "#1E2433",
		line: "#2A3245",
		edge: "#64748B",
		text: "#F8FAFC",
		muted: "#94A3B8",
		brand: "#0EA5E9",
		onBrand: "#0C0F17",
		brandTint: "#0C2538",
		good: "#34D399",
		soon: "#FBBF24",
		soonStrip: "#F59E0B",
		// Any darkened amber is brown, so this is nearly grey, and the strip carries the colour.
		soonTint: "#2A2923",
		onSoon: "#0C0F17",
		late: "#F87171",
		lateStrip: "#EF4444",
		lateTint: "#3A161B",
		onLate: "#0C0F17",
		backdrop: "rgba(2, 6, 23, 0.75)",
	},
	light: {
		page: "#F8FAFC",
		card: "#FFFFFF",
		raised: "#F1F5F9",
		line: "#DDE3EC",
		edge: "#7C8AA0",
		text: "#0F172A",
		muted: "#475569",
		brand: "#0369A1",
		onBrand: "#FFFFFF",
		brandTint: "#E0F2FE",
		good: "#047857",
		soon: "#B45309",
		soonStrip: "#F59E0B",
		soonTint: "#FEF5D0",
		onSoon: "#0F172A",
		late: "#B91C1C",
		lateStrip: "#DC2626",
		lateTint: "#FEE2E2",
		onLate: "#FFFFFF",
		backdrop: "rgba(15, 23, 42, 0.45)",
	},
};

// A finger may be in a glove. A mouse at a desk needs less, and its user wants more in view.
const SIZES = {
	finger: {
		touch: { main: 56, other: 48 },
		type: { tiny: 11, small: 13, body: 15, lead: 17, heading: 20, title: 24, display: 30 },
	},
	mouse: {
		touch: { main: 40, other: 36 },
		type: { tiny: 11, small: 13, body: 14, lead: 15, heading: 18, title: 20, display: 28 },
	},
};

const TEXT_SCALES = { normal: 1, large: 1.25 };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };
export const RADIUS = { sm: 6, md: 10, lg: 14, xl: 18, xxl: 24, round: 999 };
export const topBarHeight = (touch) => touch.other + SPACE.lg;
export const WIDE_FROM = 600;
export const DESK_FROM = 1100;
/** How wide a screen's content may grow. */
export const CONTENT_WIDTH = { reading: 760, broad: 1360, full: "100%" };
/** A code scans only as dark on light, whatever the theme. */
export const QR_COLORS = { ink: "#000000", paper: "#FFFFFF" };

export function buildTheme({ mode, textSize, isWide, isDesk, hasMouse }) {
	const scale = TEXT_SCALES[textSize];
	const { touch, type } = isDesk && hasMouse ? SIZES.mouse : SIZES.finger;

	return {
		dark: mode === "dark",
		isWide,
		isDesk,
		scale,
		touch,
		type: Object.fromEntries(
			Object.entries(type).map(([name, size]) => [name, Math.round(size * scale)]),
		),
		colors: PALETTES[mode],
	};
}

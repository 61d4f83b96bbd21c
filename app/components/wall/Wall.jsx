import { useTranslation } from "react-i18next";
import { MINUTE } from "../../../rules/time.js";
import { inZone } from "../../../rules/zones.js";
import { useClock } from "../../hooks/common/useClock";
import { themedStyles, ThemeContext } from "../../hooks/theme/useTheme";
import { useWall } from "../../hooks/wall/useWall";
import { useWallTheme } from "../../hooks/wall/useWallTheme";
import { WorkshopContext } from "../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../locales/format";
import SystemBars from "../shell/SystemBars";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import WallBoards from "./WallBoards";
import WallOverview from "./WallOverview";

/** What a display's link shows. It has no session, no navigator and nothing to press. */
export default function Wall({ token }) {
	return (
		<ThemeContext value={useWallTheme()}>
			<SystemBars />
			<Picture token={token} />
		</ThemeContext>
	);
}

function Picture({ token }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { data: wall, error, savedAt, isOld } = useWall(token);

	if (!wall) {
		return (
			<Stack grow role="main" style={[styles.wall, styles.centred]}>
				<Heading centred level={1} size="title">
					{error && !error.isTemporary ? describeProblem(error) : t("Waiting for the server…")}
				</Heading>
			</Stack>
		);
	}

	const Pages = wall.view === "boards" ? WallBoards : WallOverview;
	return (
		<Stack grow gap="none" role="main" style={styles.wall}>
			{isOld ? <OldData since={savedAt} zone={wall.time_zone} /> : <Head wall={wall} />}
			<WorkshopContext value={{ zone: wall.time_zone }}>
				<Pages wall={wall} />
			</WorkshopContext>
		</Stack>
	);
}

function Head({ wall }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const minute = useClock((now) => now - (now % MINUTE));

	return (
		<Row style={styles.head}>
			<Heading grow level={1} size="title" lines={1}>
				{wall.workshop_name}
			</Heading>
			<Text bold size="title">
				{inZone(minute, wall.time_zone).format(t("ddd D MMM, HH:mm"))}
			</Text>
		</Row>
	);
}

function OldData({ since, zone }) {
	const { t } = useTranslation();
	const styles = useStyles();

	return (
		<Row role="alert" style={[styles.head, styles.old]}>
			<Icon name="cloud-offline-outline" size={56} tone="onBrand" />
			<Heading level={1} size="title" tone="onBrand" lines={1}>
				{t("No connection. This is how it stood on {{time}}", {
					time: inZone(since, zone).format(t("ddd D MMM, HH:mm")),
				})}
			</Heading>
		</Row>
	);
}

const useStyles = themedStyles(({ colors, scale }) => ({
	// Televisions crop their picture's edges.
	wall: { paddingHorizontal: 48 * scale, paddingVertical: 24 * scale, overflow: "hidden" },
	centred: { justifyContent: "center" },
	head: { height: 88 * scale, gap: 20 * scale },
	old: { paddingHorizontal: 20 * scale, borderRadius: 12 * scale, backgroundColor: colors.brand },
}));

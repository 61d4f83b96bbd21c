import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useAwaitedLabel, useStationNames } from "../../hooks/station/useStationNames";
import { themedStyles } from "../../hooks/theme/useTheme";
import { describeProblem } from "../../locales/format";
import { setStationToken } from "../../stores/this-station";
import { confirm } from "../../stores/useOverlays";
import LanguageChoice from "../account/LanguageChoice";
import Welcome from "../account/Welcome";
import Screen, { Page } from "../shell/Screen";
import Avatar from "../ui/Avatar";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Grid, Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import PinPad from "./PinPad";
import ScanButton from "./ScanButton";

/** What a station shows while nobody is signed in on it. */
export default function StationNames({ token }) {
	const { t } = useTranslation();
	const entry = useStationNames(token);
	const label = useAwaitedLabel();
	const [chosen, setChosen] = useState(null);
	const showNames = useCallback(() => setChosen(null), []);

	if (entry.error?.reason === "station_revoked") return <Revoked problem={entry.error} />;
	if (chosen) return <PinPad person={chosen} onLeave={showNames} />;

	return (
		<Screen
			isHome
			isBroad
			overTabs={false}
			title={t("Who are you?")}
			subtitle={entry.data && `${entry.data.workshop_name} · ${entry.data.name}`}
			actions={<ScanButton onScanned={label.onScanned} />}
		>
			<Page footer={<DeviceChoices />}>
				<Banner
					icon="qr-code-outline"
					text={label.isAwaited && t("Tap your name to open the scanned order")}
					action={{ label: t("Cancel"), onPress: label.drop }}
				/>
				<Loaded entry={entry}>
					{({ people }) => <Names people={people} onPick={setChosen} />}
				</Loaded>
			</Page>
		</Screen>
	);
}

function Names({ people, onPick }) {
	const { t } = useTranslation();
	const styles = useStyles();

	if (people.length === 0) {
		return (
			<EmptyState
				icon="people-outline"
				title={t("Nobody has a PIN yet")}
				text={t("An admin adds workers and gives PINs in Team.")}
			/>
		);
	}

	const hasNamesake = (person) =>
		people.some((other) => other !== person && other.display_name === person.display_name);

	return (
		<Grid minWidth={260} gap="md">
			{people.map((person) => (
				<Touchable key={person.user_id} style={styles.tile} onPress={() => onPick(person)}>
					<Avatar name={person.display_name} size="large" />
					<Stack grow gap="none">
						<Text bold size="title" lines={2}>
							{person.display_name}
						</Text>
						{hasNamesake(person) && <Text tone="muted">{`@${person.handle}`}</Text>}
					</Stack>
				</Touchable>
			))}
		</Grid>
	);
}

function DeviceChoices() {
	const { t } = useTranslation();

	async function stop() {
		const question = {
			title: t("Stop using this device as a station?"),
			text: t("An admin would have to enrol it again."),
			yes: t("Stop"),
			isDestructive: true,
		};
		if (await confirm(question)) await setStationToken(null);
	}

	return (
		<Row wrap style={{ justifyContent: "space-between" }}>
			<LanguageChoice />
			<Button kind="quiet" label={t("Not a station")} onPress={stop} />
		</Row>
	);
}

function Revoked({ problem }) {
	const { t } = useTranslation();

	return (
		<Welcome title={t("No longer a station")} text={describeProblem(problem)}>
			<Button
				kind="main"
				label={t("Sign in with an email")}
				onPress={() => setStationToken(null)}
			/>
		</Welcome>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	tile: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.lg,
		minHeight: 88,
		padding: SPACE.lg,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.edge,
		backgroundColor: colors.card,
	},
}));

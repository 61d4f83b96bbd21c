import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import Button from "./Button";
import Icon from "./Icon";
import { Stack } from "./Layout";
import Text, { Heading } from "./Text";

/** Says why there is nothing, and with `action` what to do next. */
export default function EmptyState({ icon, title, text, action }) {
	return (
		<Stack style={styles.state}>
			<Icon name={icon} size={44} />
			<Heading centred>{title}</Heading>
			{text ? (
				<Text centred tone="muted">
					{text}
				</Text>
			) : null}
			{action ? <Button kind="main" {...action} /> : null}
		</Stack>
	);
}

const styles = StyleSheet.create({
	state: {
		alignItems: "center",
		alignSelf: "center",
		maxWidth: 460,
		padding: SPACE.xxl,
		paddingVertical: SPACE.huge,
	},
});

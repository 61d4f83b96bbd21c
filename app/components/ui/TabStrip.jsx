import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import Chip from "./Chip";
import { layout, Reading, Row } from "./Layout";

export default function TabStrip({ tabs, value, onChange }) {
	return (
		<Reading style={layout.inset}>
			<Row wrap gap="xs" role="tablist">
				{tabs.map((tab) => (
					<Chip
						key={tab.value}
						role="tab"
						label={tab.label}
						isOn={tab.value === value}
						style={styles.tab}
						onPress={() => onChange(tab.value)}
					/>
				))}
			</Row>
		</Reading>
	);
}

const styles = StyleSheet.create({
	tab: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});

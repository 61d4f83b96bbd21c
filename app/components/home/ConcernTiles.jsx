import { useNavigation } from "@react-navigation/native";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const ALWAYS_SHOWN = ["late", "today"];
const SHOWN = ["late", "behind", "risk", "today", "unheld", "hold"];

/** A count for each concern, which opens its orders. */
export default function ConcernTiles({ counts }) {
	const styles = useStyles();
	const navigation = useNavigation();
	const words = useConcernWords();

	return (
		<Row wrap>
			{SHOWN.filter((name) => counts[name] > 0 || ALWAYS_SHOWN.includes(name)).map((name) => {
				const isRed = name === "late" && counts.late > 0;
				const tone = isRed ? "onLate" : "text";

				return (
					<Touchable
						key={name}
						testID={`count-${name}`}
						style={[styles.tile, isRed && styles.red]}
						onPress={() => navigation.navigate("Jobs", { show: name })}
					>
						<Text bold size="title" tone={tone} style={styles.count}>
							{counts[name]}
						</Text>
						<Text grow tone={tone}>
							{words[name].label}
						</Text>
						<Icon name={words[name].icon} size={18} tone={isRed ? tone : "muted"} />
					</Touchable>
				);
			})}
		</Row>
	);
}

const useStyles = themedStyles(({ colors, scale, touch }) => ({
	tile: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "stretch",
		gap: SPACE.sm,
		flexGrow: 1,
		flexBasis: 150 * scale,
		maxWidth: 340 * scale,
		minHeight: Math.max(touch.main, 52),
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	red: { borderColor: colors.lateStrip, backgroundColor: colors.lateStrip },
	count: { flexShrink: 0 },
}));

import { tokenize } from "linkifyjs";
import { Linking, Platform, Text as LinkText } from "react-native";
import { splitMentions } from "../../../rules/mentions.js";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { showProblem } from "../../stores/useOverlays";
import Text from "../ui/Text";

// Without one of these, a file name such as plate.zip or a typo such as done.it would be a link.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/** The words of a comment or message, with its web addresses as links and its mentions in bold. */
export default function CommentText({ comment, ...props }) {
	const { person } = useWorkshop();
	const handles = (comment.mentions ?? []).map((id) => person(id)?.handle);
	if (!comment.body) return null;

	const withMentions = (words) =>
		splitMentions(words).map(({ text, handle }, index) =>
			handles.includes(handle) ? (
				<Text key={index} bold tone="brand">
					{text}
				</Text>
			) : (
				text
			),
		);

	return (
		<Text selectable {...props}>
			{splitLinks(comment.body).map(({ text, href }, index) =>
				href ? <Link key={index} href={href} text={text} /> : withMentions(text),
			)}
		</Text>
	);
}

/** Plain text stays in one piece between two links, so that no mention is cut. */
function splitLinks(body) {
	// The first use of the tokenizer takes a frame's time.
	if (!/:\/\/|www\./i.test(body)) return [{ text: body }];

	const pieces = [{ text: "" }];
	for (const token of tokenize(body)) {
		const text = token.toString();
		if (token.isLink && WEB_ADDRESS.test(text))
			pieces.push({ text, href: token.toHref("https") }, { text: "" });
		else pieces.at(-1).text += text;
	}
	return pieces;
}

function Link({ href, text }) {
	const styles = useStyles();
	// In a browser it is an anchor, which can be copied or opened in a tab.
	const opening = Platform.select({
		web: { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } },
		default: { onPress: () => Linking.openURL(href).catch(showProblem) },
	});

	return (
		<LinkText role="link" style={styles.link} {...opening}>
			{text}
		</LinkText>
	);
}

const useStyles = themedStyles(({ colors, type }) => ({
	link: { color: colors.brand, fontSize: type.body, textDecorationLine: "underline" },
}));

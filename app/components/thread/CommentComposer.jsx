import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { mentionAt, mentionedHandles, suggestPeople } from "../../../rules/mentions.js";
import { useComposer } from "../../hooks/thread/useComposer";
import { attachFile, pickOneFile } from "../../hooks/files/useFileActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { showProblem } from "../../stores/useOverlays";
import { Footer } from "../shell/Screen";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import Chip from "../ui/Chip";
import { Row } from "../ui/Layout";
import Composer from "./Composer";

const MOST_SUGGESTED = 4;

export default function CommentComposer({ card }) {
	const { t } = useTranslation();
	const { members, me } = useWorkshop();
	const input = useRef(null);
	const [file, setFile] = useState(null);
	// Counted from the end, where it stays true while letters are typed before it.
	const [afterCaret, setAfterCaret] = useState(0);
	const composer = useComposer({
		kind: "comment",
		target: card.id,
		label: `#${card.number}`,
		async afterQueueing(id) {
			if (file) await attachFile(card, file, { comment_id: id });
			setFile(null);
		},
	});

	const { text } = composer;
	const caret = Math.max(0, text.length - afterCaret);
	const mention = mentionAt(text, caret);
	const colleagues = members.filter(({ id }) => id !== me.id);
	const suggested = mention
		? suggestPeople(colleagues, mention.query).slice(0, MOST_SUGGESTED)
		: [];
	const handles = mentionedHandles(text);
	const outsiders = colleagues.filter(
		({ handle, user_id: id }) => handles.includes(handle) && !card.reader_ids.includes(id),
	);

	function complete({ handle }) {
		composer.change(`${text.slice(0, mention.start)}@${handle} ${text.slice(caret)}`);
		input.current.focus();
	}
	const pickFile = () => pickOneFile().then((picked) => picked && setFile(picked), showProblem);

	return (
		<Footer>
			{suggested.length > 0 && (
				<Row wrap gap="xs">
					{suggested.map((person) => (
						<Chip
							key={person.id}
							label={`${person.display_name} @${person.handle}`}
							onPress={() => complete(person)}
						/>
					))}
				</Row>
			)}
			{outsiders.length > 0 && (
				<Banner
					icon="eye-off-outline"
					text={t("{{names}} cannot see this order, and will be told only its number", {
						names: outsiders.map((person) => person.display_name).join(", "),
					})}
				/>
			)}
			<Banner
				icon="attach"
				text={file?.name}
				trailing={
					<IconButton icon="close" label={t("Remove the file")} onPress={() => setFile(null)} />
				}
			/>
			<Composer
				composer={composer}
				label={t("Write a comment")}
				inputRef={input}
				onEnter={
					suggested.length > 0 && suggested[0].handle !== mention.query
						? () => complete(suggested[0])
						: undefined
				}
				onSelectionChange={({ nativeEvent }) =>
					setAfterCaret(Math.max(0, (nativeEvent.text ?? text).length - nativeEvent.selection.end))
				}
				extra={
					<IconButton icon="attach" tone="muted" label={t("Attach a file")} onPress={pickFile} />
				}
			/>
		</Footer>
	);
}

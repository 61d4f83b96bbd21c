import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAttach, useDraftFiles } from "../../hooks/files/useFileActions";
import { useComposer } from "../../hooks/thread/useComposer";
import { useMentions } from "../../hooks/thread/useMentions";
import { discard } from "../../stores/useOutbox";
import { WaitingFile } from "../files/FileRows";
import { Footer } from "../shell/Screen";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import Chip from "../ui/Chip";
import { Row } from "../ui/Layout";
import Composer from "./Composer";

export default function CommentComposer({ card }) {
	const { t } = useTranslation();
	const input = useRef(null);
	const draftFiles = useDraftFiles(card);
	const { pickForComment } = useAttach(card);
	const composer = useComposer({ kind: "comment", target: card.id, label: `#${card.number}` });
	const { suggested, outsiders, isUnfinished, ...mentions } = useMentions(card, composer);

	function complete(person) {
		mentions.complete(person);
		input.current.focus();
	}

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
			{draftFiles.map((item) => (
				<WaitingFile key={item.id} name={item.input.filename} onRemove={() => discard(item)} />
			))}

			<Composer
				composer={composer}
				label={t("Write a comment")}
				inputRef={input}
				onEnter={isUnfinished ? () => complete(suggested[0]) : undefined}
				onSelectionChange={mentions.onSelectionChange}
				extra={
					<IconButton
						icon="attach"
						tone="muted"
						label={t("Attach a file")}
						onPress={pickForComment}
					/>
				}
			/>
		</Footer>
	);
}

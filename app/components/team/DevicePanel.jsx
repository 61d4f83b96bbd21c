import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { confirm } from "../../stores/useOverlays";
import Button from "../ui/Button";
import { Panel, Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Loaded from "../ui/Loaded";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import SharedLink from "./SharedLink";

/**
 * The devices of one kind that were let in by a link, each of which can be revoked. `words` are
 * `{ title, about, add, linkText, revokeText }`, and `Form` is the sheet that makes one.
 */
export default function DevicePanel({ entry, icon, words, describe, Form, onRevoke }) {
	const { t } = useTranslation();
	const [isAdding, setIsAdding] = useState(false);
	const [made, setMade] = useState(null);

	function showLink(device) {
		setIsAdding(false);
		setMade(device);
	}

	const [revoke] = useAction(async ({ id, name }) => {
		const question = {
			title: t("Revoke {{name}}?", { name }),
			text: words.revokeText,
			yes: t("Revoke"),
			isDestructive: true,
		};
		if (await confirm(question)) await onRevoke(id);
	});

	const renderDevice = (device) => (
		<ListRow
			key={device.id}
			icon={icon}
			title={device.name}
			detail={describe(device)}
			trailing={
				<Button
					kind="quiet"
					label={t("Revoke")}
					name={`${t("Revoke")}: ${device.name}`}
					onPress={() => revoke(device)}
				/>
			}
		/>
	);

	return (
		<Panel title={words.title} gap="sm">
			<Text tone="muted">{words.about}</Text>
			{entry.data || entry.error ? (
				<Loaded entry={entry}>{({ items }) => items.map(renderDevice)}</Loaded>
			) : null}
			<Row>
				<Button icon="add" label={words.add} onPress={() => setIsAdding(true)} />
			</Row>

			{isAdding && <Form title={words.add} onMade={showLink} onClose={() => setIsAdding(false)} />}
			{made ? (
				<Sheet title={made.name} onClose={() => setMade(null)}>
					<SharedLink url={made.url} text={words.linkText} />
				</Sheet>
			) : null}
		</Panel>
	);
}

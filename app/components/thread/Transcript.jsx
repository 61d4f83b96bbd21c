import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import Button from "../ui/Button";
import { Stack } from "../ui/Layout";
import List from "../ui/List";
import Loaded from "../ui/Loaded";

/** A thread or conversation, oldest on top, ending with what is still `queued`. */
export default function Transcript({ entry, queued, renderItem, empty }) {
	const { t } = useTranslation();
	const list = useRef(null);
	const [loadMore, isBusy] = useAction(entry.loadMore);
	const sent = entry.data?.items ?? [];
	const waiting = queued
		.filter((item) => !sent.some(({ id }) => id === item.id))
		.map((item) => ({ ...item.input, queued: item }));
	const items = [...[...sent].reverse(), ...waiting];

	// What the user has just written comes into view, wherever they had scrolled to.
	const lastWritten = queued.at(-1)?.id;
	useEffect(() => {
		if (lastWritten) list.current?.scrollToEnd({ animated: false });
	}, [lastWritten]);

	return (
		<Stack grow>
			{items.length === 0 ? (
				<Loaded entry={entry}>{() => empty}</Loaded>
			) : (
				<List
					ref={list}
					items={items}
					renderItem={renderItem}
					startsAtEnd
					header={
						entry.data?.next && (
							<Button label={t("Show earlier")} isBusy={isBusy} onPress={loadMore} />
						)
					}
				/>
			)}
		</Stack>
	);
}

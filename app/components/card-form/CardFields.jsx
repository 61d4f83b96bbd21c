import { useRef } from "react";
import { useTranslation } from "react-i18next";
import Field from "../ui/Field";
import { Panel, SideBySide } from "../ui/Layout";
import Toggle from "../ui/Toggle";
import CustomerFields from "./CustomerFields";
import CustomField from "./CustomField";

/**
 * The New and Edit order forms. What every order needs comes first, with its `planning`, and then
 * the details, which end with `files`. Enter saves nothing, as the order may be half entered.
 */
export default function CardFields({ form, board, isNew, planning, files }) {
	const { t } = useTranslation();
	const customerInput = useRef(null);

	return (
		<SideBySide minWidth={440} shares={[3, 1]}>
			<Panel>
				<Field
					label={t("Title")}
					autoFocus={isNew}
					enterKeyHint="next"
					blurOnSubmit={false}
					onSubmit={() => customerInput.current.focus()}
					{...form.field("title")}
				/>
				<CustomerFields form={form} nameRef={customerInput} />
				{planning}
			</Panel>
			<Panel>
				{board.fields.map((field) => (
					<CustomField
						key={field.id}
						field={field}
						isNew={isNew}
						{...form.field(`value:${field.id}`)}
					/>
				))}
				<Field
					multiline
					numberOfLines={3}
					label={t("Description")}
					{...form.field("description")}
				/>
				<Field label={t("Job number")} autoCorrect={false} {...form.field("reference")} />
				<Toggle
					label={t("Rush")}
					detail={t("Goes to the top of its column")}
					{...form.field("rush")}
				/>
				{files}
			</Panel>
		</SideBySide>
	);
}

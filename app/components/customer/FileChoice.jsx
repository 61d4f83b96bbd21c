import { useCardFiles } from "../../hooks/customer/useCustomerForms";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import Banner from "../ui/Banner";
import { Stack } from "../ui/Layout";
import Text from "../ui/Text";
import Toggle from "../ui/Toggle";

/** Picks among an order's files. Each has its time, as versions often share a name. */
export default function FileChoice({ card, label, value, error, onChange }) {
	const { zone } = useWorkshop();
	const files = useCardFiles(card);
	if (files.length === 0) return null;

	const set = (id, isOn) => onChange(isOn ? [...value, id] : value.filter((each) => each !== id));

	return (
		<Stack gap="xs" role="group" aria-label={label}>
			<Text bold>{label}</Text>
			{files.map(({ id, filename, created_at: createdAt }) => (
				<Toggle
					key={id}
					label={filename}
					detail={formatInstant(createdAt, zone)}
					value={value.includes(id)}
					onChange={(isOn) => set(id, isOn)}
				/>
			))}
			<Banner look="error" text={error} />
		</Stack>
	);
}

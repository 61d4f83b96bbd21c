import { useTranslation } from "react-i18next";
import { stationInput } from "../../../rules/inputs/stations.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDate } from "../../locales/format";
import { enrolStation, revokeStation, stations } from "../../stores/stations";
import DevicePanel from "../team/DevicePanel";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";

export default function StationsPanel() {
	const { t } = useTranslation();
	const { id, zone } = useWorkshop();

	return (
		<DevicePanel
			entry={useEntry(stations, id)}
			icon="tablet-landscape-outline"
			words={{
				title: t("Stations"),
				about: t("A shared tablet, on which people sign in by name and PIN."),
				add: t("Add a station"),
				linkText: t(
					"Open this on the shared device. It is shown only now, and works until you revoke it.",
				),
				revokeText: t("Whoever is on it is signed out, and what it has not sent yet stays on it."),
			}}
			describe={(station) => formatDate(station.created_at, zone)}
			Form={NewStation}
			onRevoke={(stationId) => revokeStation(id, stationId)}
		/>
	);
}

function NewStation({ title, onMade, onClose }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();

	const form = useForm({
		initialValues: { name: "" },
		schema: stationInput,
		onSubmit: (input, { id }) => enrolStation(workshop.id, { ...input, id }).then(onMade),
	});

	return (
		<FormSheet form={form} title={title} action={t("Make the link")} onClose={onClose}>
			<Field
				autoFocus
				label={t("Name")}
				hint={t("Where it stands, such as Paint booth")}
				onSubmit={form.submit}
				{...form.field("name")}
			/>
		</FormSheet>
	);
}

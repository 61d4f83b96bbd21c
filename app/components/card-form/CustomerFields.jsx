import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCustomers } from "../../hooks/card-form/useCustomers";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import { Row, SideBySide, Stack } from "../ui/Layout";

/** The customer and their phone, both of which an earlier order can complete. */
export default function CustomerFields({ form, nameRef }) {
	const { t } = useTranslation();
	const [typed, setTyped] = useState("");
	const customers = useCustomers(typed);

	function type(name) {
		form.set("customer", name);
		setTyped(name);
	}

	function complete({ name, phone }) {
		form.set("customer", name);
		form.set("customer_phone", phone);
		setTyped("");
	}

	return (
		<SideBySide minWidth={220} gap="md">
			<Stack gap="xs">
				<Field
					ref={nameRef}
					label={t("Customer")}
					autoCapitalize="words"
					autoComplete="off"
					{...form.field("customer")}
					onChange={type}
				/>
				{customers.length > 0 && (
					<Row wrap gap="xs" role="group" aria-label={t("Earlier customers")}>
						{customers.map((customer) => (
							<Chip
								key={customer.name}
								icon="time-outline"
								label={[customer.name, customer.phone].filter(Boolean).join(" · ")}
								onPress={() => complete(customer)}
							/>
						))}
					</Row>
				)}
			</Stack>
			<Field
				label={t("Customer phone")}
				inputMode="tel"
				autoComplete="off"
				{...form.field("customer_phone")}
			/>
		</SideBySide>
	);
}

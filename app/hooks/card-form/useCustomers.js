import { useEffect, useState } from "react";
import { customerService } from "../../services/customers";
import { useWorkshop } from "../workshop/useWorkshop";

const TYPING_PAUSE = 150;
const NONE = [];

/** The customers of earlier orders that `typed` could be, each `{ name, phone }`. */
export function useCustomers(typed) {
	const workshop = useWorkshop();
	const [customers, setCustomers] = useState(NONE);
	const query = typed.trim();

	useEffect(() => {
		if (!query) return undefined;

		let isCurrent = true;
		const timer = setTimeout(async () => {
			// Without a connection the name is simply typed in full.
			const { items } = await customerService
				.find(workshop.id, query)
				.catch(() => ({ items: NONE }));
			if (isCurrent) setCustomers(items);
		}, TYPING_PAUSE);

		return () => {
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [workshop.id, query]);

	return query ? customers : NONE;
}

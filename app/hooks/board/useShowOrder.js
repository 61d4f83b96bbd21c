import { useNavigation } from "@react-navigation/native";
import { cards } from "../../stores/cards";

/** Gives `show(card)`, which opens the order. */
export function useShowOrder() {
	const navigation = useNavigation();

	return ({ id }) => {
		// The reply travels while the screen is being built.
		if (!cards.get(id)) cards.load(id);
		navigation.navigate("Card", { id });
	};
}

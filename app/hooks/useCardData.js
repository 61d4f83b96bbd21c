import { cards } from "../stores/cards";
import { useEntry } from "./useEntry";
import { useInOwnWorkshop } from "./useWorkshop";

export const useCard = (id) => useInOwnWorkshop(useEntry(cards, id));

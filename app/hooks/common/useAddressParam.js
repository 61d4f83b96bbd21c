import { useNavigation, useRoute } from "@react-navigation/native";
import { useTrailing } from "./useTrailing";

/** Text that the screen keeps in its address, so that reload, Back and a sent link keep it too. */
export function useAddressParam(name) {
	const navigation = useNavigation();
	const value = useRoute().params?.[name] ?? "";

	return useTrailing(String(value), (text) => navigation.setParams({ [name]: text || undefined }));
}

import "react-native-gesture-handler/jestSetup";
import "./phone";

// Hermes lacks these, so nothing may come to rely on them.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "Locale"])
	delete Intl[name];
delete Array.prototype.toSorted;

// FlashList draws nothing until it has measured itself.
jest.doMock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: sized(800),
		measureFirstChildLayout: sized(800),
		measureItemLayout: sized(120),
	};
});
jest.doMock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

let errors;
beforeEach(() => {
	// Replies come from a real server in their own time, and so outside any act().
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	errors = jest.spyOn(console, "error").mockClear();
});
afterEach(() => expect(errors.mock.calls).toEqual([]));

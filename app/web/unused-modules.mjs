// What libraries import and the app never uses: the lists that Animated wraps, and Ionicons' button.
const UNUSED = /\/(AnimatedFlatList|AnimatedSectionList|icon-button)$/;
const EMPTY = "\0unused";

export const dropUnusedModules = () => ({
	name: "drop-unused-modules",
	enforce: "pre",
	resolveId: (id) => (UNUSED.test(id) ? EMPTY : null),
	load: (id) => (id === EMPTY ? "export default () => null;" : null),
});

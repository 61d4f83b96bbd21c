// Modules that libraries import for features that the app never uses: Paper's Material icon font,
// and React Native's own lists, which Animated wraps and LongList replaces.
const UNUSED = /\/(MaterialCommunityIcons|AnimatedFlatList|AnimatedSectionList)$/;
const EMPTY = "\0unused";

export const dropUnusedModules = () => ({
	name: "drop-unused-modules",
	enforce: "pre",
	resolveId: (id) => (UNUSED.test(id) ? EMPTY : null),
	load: (id) => (id === EMPTY ? "export default null;" : null),
});

// React Native's own lists, which Animated wraps and the app never uses.
const UNUSED = /\/(AnimatedFlatList|AnimatedSectionList)$/;
const EMPTY = "\0unused";

export const dropUnusedModules = () => ({
	name: "drop-unused-modules",
	enforce: "pre",
	resolveId: (id) => (UNUSED.test(id) ? EMPTY : null),
	load: (id) => (id === EMPTY ? "export default null;" : null),
});

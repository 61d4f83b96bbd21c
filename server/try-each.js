/** Works through every item, so that one that keeps failing holds up no other. Then it throws. */
export async function tryEach(items, work) {
	const errors = [];

	for (const item of items) {
		try {
			await work(item);
		} catch (error) {
			errors.push(error);
		}
	}
	if (errors.length > 0) throw new AggregateError(errors, errors[0].message);
}

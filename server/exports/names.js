/** The names of a workshop's boards, stages and people by id, the deleted and removed included. */
export function namesById(workshop, boards) {
	const stages = boards.flatMap((board) => [...board.stages, ...board.deleted_stages]);

	return new Map([
		...[...boards, ...stages].map(({ id, name }) => [id, name]),
		...workshop.people.map((person) => [person.user_id, person.display_name]),
	]);
}

// Where a workshop's objects are in a store.
export const workshopPrefix = (workshopId) => `workshops/${workshopId}`;

export const filesPrefix = (workshopId) => `${workshopPrefix(workshopId)}/files`;

export const archivesPrefix = (workshopId) => `${workshopPrefix(workshopId)}/backups`;

export const POOL_FOLDER = "backup-files";
export const poolPrefix = (workshopId) => `${workshopPrefix(workshopId)}/${POOL_FOLDER}`;

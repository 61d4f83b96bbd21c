import { workshopService } from "../services/workshops";
import { createServerCache } from "./server-cache";

/** By workshop. */
export const backups = createServerCache({ fetch: workshopService.backups });

// crypto.randomUUID is missing over plain HTTP.
export { v4 as newId } from "uuid";

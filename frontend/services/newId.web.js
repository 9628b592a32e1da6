// A browser offers its own randomUUID only over HTTPS, which a phone trying the app on a local network lacks.
export { v4 as newId } from "uuid";

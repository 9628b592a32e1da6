import { documentsOf } from "../stores/uploadsStore";
import { useUploads } from "./useUploads";

/** A load's documents: those on the server, and then those still on this phone. */
export const useDocuments = load => documentsOf(load, useUploads());
